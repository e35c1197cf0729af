<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus outline. */
      :focus-visible {
        outline: none;
      }
      /* A text field on a phone has no intrinsic width. */
      input {
        min-width: 0;
      }
      /* react-native-web ignores `thumbColor` on a Switch that is on, and paints it teal. */
      div:has(+ input[role='switch']:checked) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
