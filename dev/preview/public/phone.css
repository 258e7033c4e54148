/* Roboto, Android's typeface, so that text wraps as it does on a phone. */
@import '/400.css';
@import '/500.css';
@import '/700.css';

@font-face {
  font-family: antoutline;
  src: url('/fonts/antoutline.ttf');
}

@font-face {
  font-family: antfill;
  src: url('/fonts/antfill.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* React Navigation's titles name system-ui before Roboto. */
[style*='system-ui'] {
  font-family: Roboto, sans-serif !important;
}

/* A phone's native back button is larger than React Navigation's web one. */
[aria-label$=', back'] {
  justify-content: center;
  width: 48px;
  height: 48px;
  margin: 0 2px !important;
}

/* A phone's scroll indicators take no width. */
div {
  scrollbar-width: none;
}

/* A phone draws no focus ring around text inputs. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

.viewfinder > *,
.video-player {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.floating-camera-picker {
  position: fixed;
  bottom: 56px;
  right: 8px;
  color-scheme: dark;
}

.floating-camera-picker select {
  width: 110px;
  height: 44px;
  opacity: 0.85;
}

.date-picker {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  font:
    17px system-ui,
    sans-serif;
}

.system-dialog {
  width: 280px;
  border: 0;
  border-radius: 12px;
  color-scheme: light dark;
  overflow-wrap: anywhere;
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
}

.system-dialog button {
  min-height: 44px;
  margin-right: 8px;
  padding: 0 12px;
}

.inactive-tab {
  display: grid;
  place-content: center;
  background: #fff;
  text-align: center;
}
