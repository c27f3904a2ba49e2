<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Fullspin</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #111;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
        background: #000;
      }
      /* The app sizes its covers by the width that this element has at start. */
      html {
        max-width: 430px;
        margin: 0 auto;
      }
      body {
        /* Makes the body the containing block of fixed-position modals. */
        contain: layout;
        /* As on a phone, only fields and `selectable` text can be selected. */
        user-select: none;
      }
      /* As on a phone, the caret alone shows which field has the focus. */
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* As on a phone, each screen is laid out alone, and a covered one is not drawn. */
      [data-testid='screen'] {
        contain: strict;
      }
      [aria-hidden='true'] [data-testid='screen'] {
        content-visibility: hidden;
      }
      #bundling {
        margin: auto;
        padding: 32px;
        color: #8e8e93;
        font: 15px system-ui;
        text-align: center;
        /* Hidden for the first two seconds, which covers an ordinary load. */
        animation: hidden 2s step-end;
      }
      @keyframes hidden {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="bundling">
        Bundling the app. The first time takes about a minute.
      </p>
    </div>
    <script src="/dev/browser/index.bundle?platform=web"></script>
  </body>
</html>
