@import '../fonts.css';
@import './phoneFrame.css';

:root {
  --border: light-dark(#e5e5ea, #3a3a3c);
  --secondary-text: light-dark(#66666b, #b0b0b5);
  --surface: light-dark(#f5f5f5, #2a2a2a);

  background: light-dark(#e4e4e9, #2f2f33);
  color: light-dark(#2a2a2a, #f5f5f5);
  color-scheme: light dark;
  font: 14px/1.35 'Pretendard-Regular';
}

* {
  box-sizing: border-box;
  margin: 0;
}

#root {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: flex-start;
  justify-content: safe center;
  padding: 24px;
}

aside {
  width: 380px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#fff, #1c1c1e);
}

header,
section {
  display: grid;
  gap: 7px;
  padding: 12px 20px;
}

section {
  border-top: 1px solid var(--border);
}

h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  font: 18px/1.8 'Pretendard-Bold';

  img {
    width: 28px;
  }
}

h2 {
  color: var(--secondary-text);
  font: 11px 'Pretendard-Bold';
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

output,
strong {
  font-family: 'Pretendard-SemiBold';
}

button,
.file-button,
select,
textarea {
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

select {
  width: 112px;
  padding: 3px 6px;
}

textarea {
  flex: 1;
  width: 0;
  resize: none;
}

button,
.file-button {
  font-family: 'Pretendard-SemiBold';
  text-align: center;
  cursor: pointer;

  &:hover:not(:disabled) {
    border-color: #ff9500;
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
}

.file-button {
  position: relative;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }

  &:has(:focus-visible) {
    outline: auto;
  }
}

.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  > * {
    flex: auto;
    padding-inline: 8px;
  }
}

[role='alert'] {
  color: light-dark(#b42318, #ff9a90);
}

ul {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;

  &:empty {
    display: none;
  }
}

.notification {
  display: grid;
  width: 100%;
  font-family: inherit;
  text-align: left;

  time {
    color: var(--secondary-text);
    font-size: 12px;
  }
}
