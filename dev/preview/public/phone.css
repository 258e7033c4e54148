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
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
div {
  scrollbar-width: none;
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
  top: 24%;
  right: 8px;
  color-scheme: dark;
}

.floating-camera-picker select {
  width: 150px;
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
