<!doctype html>
<meta charset="utf-8" />
<!-- No network. The worker, made from a blob, is held to the same policy. -->
<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; connect-src file: blob:; base-uri 'none'; form-action 'none'"
/>
<title>Tipan's engine</title>
<!-- The build appends page.ts here. -->
