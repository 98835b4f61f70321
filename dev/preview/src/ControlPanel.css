.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 20px;
  overflow: auto;
  background: #f1f5f9;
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
  display: grid;
  gap: 12px;
  width: 560px;
}
.preview h1 {
  margin: 0;
  font-size: 24px;
}
.preview [role='alert'] {
  min-height: 1lh;
  margin: -8px 0 -4px;
  color: #b91c1c;
}
.preview section {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 14px 16px 16px;
  border: 1px solid #e2e8f0;
  border-radius: 14px;
  background: white;
}
.preview .serials {
  grid-template-columns: repeat(3, 1fr);
}
.preview section > :is(h2, form, a) {
  grid-column: 1 / -1;
}
.preview h2 {
  margin: 0;
  font-size: 15px;
}
.preview form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
}
.preview :is(button, code, input[name]) {
  padding: 8px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  color: inherit;
}
.preview :is(button, input) {
  font: inherit;
}
.preview button {
  background: #f8fafc;
  text-align: left;
  cursor: pointer;
}
.preview button:hover {
  border-color: #2563eb;
  background: #eff6ff;
}
.preview code {
  text-align: center;
  user-select: all;
}
.preview a {
  justify-self: start;
  color: #2563eb;
}
.preview label {
  display: flex;
  align-items: center;
  gap: 6px;
}
