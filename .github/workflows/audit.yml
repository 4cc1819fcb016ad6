name: Audit

# Apart from the tests, since a new advisory can fail it with no change to the code.
on:
  schedule:
    - cron: '17 5 * * 1'
  push:
    branches: [main]
    paths: [package-lock.json]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  audit:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      # The app's libraries are devDependencies, so none is left out.
      - run: npm audit --include=dev --audit-level=high
