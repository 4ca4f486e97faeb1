#version 100

// Each fragment is one cell of a blur: the average of a grid of samples around the cell's center.
precision highp float;

const int GRID_SIZE = 24;

uniform sampler2D uTexture;
uniform vec2 uCellSize;
varying vec2 vTexturePosition;

void main() {
  vec3 sum = vec3(0.0);
  for (int row = 0; row < GRID_SIZE; row++) {
    for (int column = 0; column < GRID_SIZE; column++) {
      vec2 offset = (vec2(column, row) + 0.5) / float(GRID_SIZE) - 0.5;
      sum += texture2D(uTexture, vTexturePosition + offset * uCellSize).rgb;
    }
  }
  gl_FragColor = vec4(sum / float(GRID_SIZE * GRID_SIZE), 1.0);
}
