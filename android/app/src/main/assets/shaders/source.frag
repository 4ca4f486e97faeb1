#version 100
#extension GL_OES_EGL_image_external : require

// Copies a decoded or captured frame, cropped and rotated by uTextureMatrix.
precision highp float;

uniform samplerExternalOES uTexture;
uniform mat4 uTextureMatrix;
varying vec2 vTexturePosition;

void main() {
  vec2 position = (uTextureMatrix * vec4(vTexturePosition, 0.0, 1.0)).xy;
  gl_FragColor = vec4(texture2D(uTexture, position).rgb, 1.0);
}
