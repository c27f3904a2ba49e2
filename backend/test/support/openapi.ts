/** Lists every operation in the served OpenAPI document. `name` is, for example, `GET /logs/{id}`. */
export const listOperations = async api => {
  const { body } = await api.guest.get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
    })),
  );
};
