.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  overflow: auto;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 64px);
  border: 12px solid #0f172a;
  border-radius: 36px;
}
.preview aside {
  width: 380px;
}
.preview h2 {
  margin: 20px 0 8px;
  font-size: 15px;
}
.preview [role='alert'] {
  color: #b91c1c;
}
.preview label {
  display: block;
  padding: 4px 0;
}
.preview :is(button, code, input[name]) {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: white;
  color: inherit;
}
.preview button {
  cursor: pointer;
}
.preview code {
  user-select: all;
}
