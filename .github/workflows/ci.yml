name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: ${{ github.ref }}
  cancel-in-progress: true

env:
  EXPO_NO_TELEMETRY: 1

jobs:
  test:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
      # The tests install these and a browser only when they run as root on Debian.
      - run: sudo apt-get update && sudo apt-get install --yes nginx pocketsphinx-testdata
      - run: .ci/run
        env:
          CHROMIUM_PATH: /usr/bin/google-chrome

  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm run setup
      - run: npx expo prebuild --platform android --no-install
        working-directory: apps/mobile
      - run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: apps/mobile/android

  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
      - run: npm run setup
      - run: npx expo prebuild --platform ios --no-install
        working-directory: apps/mobile
      - run: |
          pod install
          xcodebuild -workspace Dictation.xcworkspace -scheme Dictation -configuration Release \
            -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
        working-directory: apps/mobile/ios
