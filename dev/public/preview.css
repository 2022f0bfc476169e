html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #0b0c0f;
  color: #f5f6f8;
  color-scheme: dark;
  font:
    13px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root,
.preview,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.phone {
  flex-direction: column;
}

/* A phone has overlay scroll bars, and the app draws its own focus border around inputs. */
.phone * {
  scrollbar-width: none;
}

.phone input {
  outline: none;
}

.startup-message {
  margin: auto;
  padding: 20px;
  color: #a6acb6;
}

.date-picker {
  padding: 14px;
  border: 1px solid #2b2f37;
  border-radius: 16px;
  background: #15171b;
  font: inherit;
  font-size: 17px;
}

.status-bar,
.control-panel {
  display: none;
}

@media (min-width: 800px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #24262b;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(824px, 100vh - 60px);
    padding-bottom: 20px;
    border: 8px solid #000;
    border-radius: 48px;
    background: #0b0c0f;
    overflow: hidden;
  }

  .status-bar {
    display: block;
    padding: 14px 32px 6px;
    font-family: Inter_600SemiBold, sans-serif;
    font-size: 14px;
  }

  .control-panel {
    display: block;
    width: 330px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}

.control-panel h2 {
  margin: 18px 0 6px;
  color: #a6acb6;
  font-size: 11px;
  font-weight: normal;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

.control-panel p {
  margin: 0 0 6px;
  overflow-wrap: anywhere;
}

.control-panel label {
  display: block;
  padding: 2px 0;
}

.control-panel :is(a, button) {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 1px solid #3b404a;
  border-radius: 10px;
  background: #15171b;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}
