FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY backend/package.json backend/
COPY contract/package.json contract/

FROM manifests AS build
RUN npm ci --workspace backend --include-workspace-root
COPY tsconfig.base.json ./
COPY contract contract
COPY backend backend
RUN npm run build

FROM manifests
# --legacy-peer-deps leaves out TypeScript, an optional peer of the job queue.
RUN npm ci --workspace backend --omit dev --legacy-peer-deps && npm cache clean --force
COPY --from=build /app/backend/dist backend/dist
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/data/media
RUN install --directory --owner node --group node /data/media
VOLUME /data/media
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "--max-semi-space-size=8", "--max-old-space-size=1536", "backend/dist/main.js"]
