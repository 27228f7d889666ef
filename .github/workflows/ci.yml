name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  test:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: mamba-org/setup-micromamba@v2
        with:
          micromamba-binary-path: ${{ runner.temp }}/bin/micromamba
      - run: PATH="$RUNNER_TEMP/bin:$PATH" bash .ci/run

  apk:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android
      - name: The APK has no INTERNET permission
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions \
            android/app/build/outputs/apk/release/app-release.apk > permissions.txt
          cat permissions.txt
          if grep -q INTERNET permissions.txt; then exit 1; fi
      - uses: actions/upload-artifact@v4
        with:
          name: prayer-routine-apk
          path: android/app/build/outputs/apk/release/app-release.apk
