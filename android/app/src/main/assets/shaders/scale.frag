#version 100

// Scales a texture with 3x3 taps, because one bilinear tap breaks the strokes of reduced text.
precision highp float;

uniform sampler2D uTexture;
uniform vec2 uTapSpacing;
// Shown where the source rect extends past the texture.
uniform vec3 uBackgroundColor;
varying vec2 vTexturePosition;

void main() {
  vec3 sum = vec3(0.0);
  for (int row = -1; row <= 1; row++) {
    for (int column = -1; column <= 1; column++) {
      sum += texture2D(uTexture, vTexturePosition + vec2(column, row) * uTapSpacing).rgb;
    }
  }
  bool isInside = vTexturePosition == clamp(vTexturePosition, 0.0, 1.0);
  gl_FragColor = vec4(isInside ? sum / 9.0 : uBackgroundColor, 1.0);
}
