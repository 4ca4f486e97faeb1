#version 100

// Both rects are (x, y, w, h), normalized, with a top-left origin.
uniform vec4 uSourceRect;
uniform vec4 uTargetRect;
attribute vec2 aCorner;
// Has OpenGL's bottom-left origin.
varying vec2 vTexturePosition;

void main() {
  vec2 source = uSourceRect.xy + aCorner * uSourceRect.zw;
  vec2 target = uTargetRect.xy + aCorner * uTargetRect.zw;
  vTexturePosition = vec2(source.x, 1.0 - source.y);
  gl_Position = vec4(2.0 * target.x - 1.0, 1.0 - 2.0 * target.y, 0.0, 1.0);
}
