.desktop {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  color-scheme: light dark;
  background: light-dark(#e9ebec, #101112);
  color: light-dark(#1c1d1f, #fff);
  accent-color: light-dark(#00695f, #4fd1c1);
  font-size: 14px;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #000;
  border-radius: 28px;
  outline: 1px solid #45484c;
  background: #000;
}

.panel {
  width: 280px;
  max-height: calc(100vh - 32px);
  padding: 0 4px;
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 8px 0 0;
  border: 0;
  border-top: 1px solid light-dark(#c3c7cb, #45484c);
}

.panel legend {
  padding: 0 8px 0 0;
  font-weight: bold;
}

.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
}

.panel select {
  flex: 1;
  min-width: 0;
  min-height: 28px;
}

.panel label span {
  width: 96px;
}

.panel a {
  color: light-dark(#00695f, #4fd1c1);
  overflow-wrap: anywhere;
}

.panel p {
  margin: 0;
  color: light-dark(#54585d, #b9bdc2);
}
