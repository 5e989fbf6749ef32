// The values of Skia's enums. The package's entry imports React Native, which the engine does not depend on.
export const AlphaType = { Opaque: 1, Premul: 2, Unpremul: 3 };
export const BlendMode = { Src: 1, SrcOver: 3, DstOut: 8 };
export const BlurStyle = { Normal: 0 };
export const ClipOp = { Intersect: 1 };
export const ColorType = { RGBA_8888: 4, RGBA_1010102: 7, RGBA_F16: 16 };
export const FilterMode = { Nearest: 0, Linear: 1 };
export const MipmapMode = { None: 0, Linear: 2 };
export const PaintStyle = { Stroke: 1 };
export const StrokeCap = { Round: 1 };
export const StrokeJoin = { Round: 1 };
export const TileMode = { Clamp: 0 };
