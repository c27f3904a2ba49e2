import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

export const createFill = (color: string): SkPaint => {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
};

export const createStroke = (color: string, width: number): SkPaint => {
  const paint = createFill(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
};

/** Fills the clip with `image`, scaled to a square of `size`. On a phone, `drawImageRectOptions` would ignore mipmaps. */
export const drawScaledImage = (
  canvas: SkCanvas,
  image: SkImage,
  size: number,
): void => {
  const paint = Skia.Paint();
  paint.setShader(
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.Nearest,
      Skia.Matrix().scale(size / image.width(), size / image.height()),
    ),
  );
  canvas.drawPaint(paint);
};

/** Runs `draw` on a CPU surface of the given size and returns the result. */
export const rasterize = (
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): SkImage => {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${width}x${height}`);
  }
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
};
