# Opt in with `npx lefthook install`.
no_auto_install: true

pre-commit:
  parallel: true
  jobs:
    - name: lint
      glob: '*.{js,mjs,mts,ts,tsx}'
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
    - name: format
      run: npx prettier --check --ignore-unknown {staged_files}

pre-push:
  jobs:
    - name: test
      run: npm test
