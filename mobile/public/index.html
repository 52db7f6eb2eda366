<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="build" content="" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--ground);
        /* Korean lines break between words. */
        word-break: keep-all;
      }
      #root {
        display: flex;
        position: fixed;
        top: 0;
        left: 0;
        width: 100%;
      }
      input,
      textarea {
        /* Room for the label above a field that is scrolled into view, and its error below. */
        scroll-margin: 36px 0;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 24px;
        text-align: center;
        font:
          1rem/1.6 system-ui,
          sans-serif;
        color: var(--snow);
        background: linear-gradient(var(--dawn-start), var(--dawn-middle));
      }
      #splash b {
        font-size: 1.875rem;
      }
      /* Safari has both from 15.4, and Chrome from 97. */
      @supports (accent-color: auto) and (font-synthesis: none) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <b lang="ko">사역기록</b>
      <span lang="en">Ministry Records</span>
      <p id="too-old">
        화면이 열리지 않으면 브라우저를 업데이트해 주세요. Please update your browser: this app
        needs Safari 15.4 or Chrome 97.
      </p>
      <noscript>JavaScript를 켜 주세요. Please turn on JavaScript.</noscript>
    </div>
  </body>
</html>
