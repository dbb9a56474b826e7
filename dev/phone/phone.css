@import '../fonts.css';

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*). SafeAreaProvider measures those values as the
 * padding of a hidden element, so this rule supplies the insets of a phone with a notch.
 */
body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.notice {
  margin: auto 32px;
  font: 17px/1.5 'Pretendard-Regular';
  text-align: center;
}

.inline-picker {
  box-sizing: border-box;
  width: 100%;
  height: 60px;
  margin: 8px 0;
  padding: 0 16px;
  border: 2px solid;
  border-radius: 12px;
  background: light-dark(#f5f5f5, #2a2a2a);
  color: light-dark(#2a2a2a, #f5f5f5);
  font: 20px 'Pretendard-SemiBold';
}

/* On a phone, a multiline TextInput without a height grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores lineBreakStrategyIOS="hangul-word". */
body {
  word-break: keep-all;
}
