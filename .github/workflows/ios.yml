name: iOS

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/prepare-app
        with:
          # A fork has no API_URL variable; its build only proves that the project compiles.
          api-url: ${{ vars.API_URL || 'https://api.invalid' }}
          bugsnag-api-key: ${{ secrets.BUGSNAG_API_KEY }}
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: bundle exec pod install
        working-directory: ios
      - name: Build an unsigned archive
        run: >
          xcodebuild archive
          -workspace Rosette.xcworkspace
          -scheme Rosette
          -destination generic/platform=iOS
          -archivePath build/Rosette.xcarchive
          CURRENT_PROJECT_VERSION=${{ github.run_number }}
          CODE_SIGNING_ALLOWED=NO
        working-directory: ios
      - name: Compress the archive
        run: tar -czf Rosette.xcarchive.tar.gz Rosette.xcarchive
        working-directory: ios/build
      - uses: actions/upload-artifact@v4
        with:
          name: rosette-ios
          path: ios/build/Rosette.xcarchive.tar.gz
