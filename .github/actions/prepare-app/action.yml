name: Prepare the app
description: Installs the JavaScript packages and writes the build settings to .env.

inputs:
  api-url:
    description: Address of the API.
    required: true
  bugsnag-api-key:
    description: Bugsnag project key. When empty, crash reporting is off.
    required: false

runs:
  using: composite
  steps:
    - uses: actions/setup-node@v4
      with:
        node-version: 20
        cache: npm
    - run: npm ci
      shell: bash
    - name: Write the build settings
      run: printf 'API_URL=%s\nBUGSNAG_API_KEY=%s\n' "$API_URL" "$BUGSNAG_API_KEY" > .env
      shell: bash
      env:
        API_URL: ${{ inputs.api-url }}
        BUGSNAG_API_KEY: ${{ inputs.bugsnag-api-key }}
