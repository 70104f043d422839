<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f8f9fa" />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f9fa;
      }
      #root {
        display: flex;
      }
      .long-word {
        display: inline-block;
        max-width: 100%;
        vertical-align: top;
      }
      .hyphen::after {
        content: '\ad' / '';
      }
      .no-hyphen::after {
        content: '\200b' / '';
      }
      /* Shows when the app has drawn nothing for a moment: its code failed, or has not arrived. */
      #not-started {
        position: fixed;
        inset: 0;
        overflow: auto;
        padding: 15vh 24px;
        color: #1c1c1e;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
        visibility: hidden;
        animation: appear 0s 2s forwards;
      }
      #not-started a {
        display: inline-block;
        padding: 14px;
        color: #0d4c92;
        font-weight: 600;
      }
      #root:not(:empty) + #not-started {
        display: none;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="not-started" role="alert">
      <p>
        The app has not started. On slow Wi-Fi it may still be loading.
        Otherwise reload, or update this browser.
      </p>
      <p lang="de">
        Die App ist nicht gestartet. Bei langsamem WLAN lädt sie vielleicht
        noch. Sonst laden Sie neu oder aktualisieren Sie den Browser.
      </p>
      <a href="./">Reload · <span lang="de">Neu laden</span></a>
    </div>
  </body>
</html>
