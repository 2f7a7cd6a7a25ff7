<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The paper, muted and link colours of constants/palette.js. */
      :root {
        color-scheme: light dark;
        --paper: #efebdd;
        --muted: #574f64;
        --link: #6c47c2;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --paper: #17141f;
          --muted: #b7aec8;
          --link: #bba4f6;
        }
      }

      /* react-native-web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--paper);
      }
      #root {
        display: flex;
      }

      * {
        scrollbar-width: thin;
        scrollbar-color: color-mix(in srgb, var(--muted) 65%, transparent) transparent;
      }

      /* Outside #root, because React empties that before the fonts and the first screen are ready. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        padding: 24px;
        color: var(--muted);
        font:
          16px system-ui,
          sans-serif;
        text-align: center;
      }
      #splash::before {
        content: "";
        width: 28px;
        height: 28px;
        border: 4px solid var(--link);
        border-right-color: transparent;
        border-radius: 50%;
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash::before {
          animation: spin 0.75s linear infinite;
        }
      }
      @keyframes spin {
        to {
          transform: rotate(1turn);
        }
      }
      #root:has(main) + #splash {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status">
      Opening Chalkpost
      <noscript>Turn on JavaScript in your browser to continue.</noscript>
    </div>
  </body>
</html>
