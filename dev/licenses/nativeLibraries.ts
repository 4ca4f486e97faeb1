export type NativeLibrary = {
  name: string;
  licenseId: string;
  copyrightHolder: string;
};

/** The libraries that React Native, CocoaPods and Gradle link into the app, outside npm. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  ['AndroidX, with Media3', 'Apache-2.0', 'The Android Open Source Project'],
  ['Boost', 'BSL-1.0', 'The Boost authors'],
  ['Bouncy Castle', 'MIT', 'The Legion of the Bouncy Castle Inc.'],
  ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
  ['EventBus', 'Apache-2.0', 'Markus Junginger, greenrobot'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['fbjni', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Gson', 'Apache-2.0', 'Google Inc.'],
  ['Guava', 'Apache-2.0', 'The Guava Authors'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Kotlin, with coroutines', 'Apache-2.0', 'JetBrains s.r.o.'],
  ['Material Components', 'Apache-2.0', 'The Android Open Source Project'],
  ['minizip', 'Zlib', 'Nathan Moinvaziri and Gilles Vollant'],
  ['MMKV', 'BSD-3-Clause', 'THL A29 Limited, a Tencent company'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ['PdfBox-Android', 'Apache-2.0', 'The Apache Software Foundation'],
  ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.'],
  ['SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Yoga', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Zip4j', 'Apache-2.0', 'Srikanth Reddy Lingala'],
  ['ZipArchive', 'MIT', 'ZipArchive'],
].map(([name, licenseId, copyrightHolder]) => ({
  name,
  licenseId,
  copyrightHolder,
}));
