@font-face {
  font-family: 'Bricolage Grotesque';
  src: url('fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  src: url('fonts/BricolageGrotesque-Bold.ttf');
}

:root {
  --background: #eef2f0;
  --surface: #ffffff;
  --text: #18211d;
  --text-secondary: #59635e;
  --outline: #87918c;
  --primary: #0a8058;
  --on-primary: #ffffff;
  --danger-text: #b02525;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14171a;
    --surface: #1b2023;
    --text: #eef1f0;
    --text-secondary: #a8b0ad;
    --outline: #6f7975;
    --primary: #44c391;
    --on-primary: #062419;
    --danger-text: #ff9b94;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 32px 18px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.4 'Bricolage Grotesque',
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 24px;
}

header img {
  border-radius: 14px;
}

p {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

.brand {
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.1;
}

.brand span {
  color: var(--primary);
}

main {
  padding: 24px 18px;
  border-radius: 22px;
  background: var(--surface);
}

h1 {
  margin-bottom: 8px;
  font-size: 1.375rem;
}

label {
  display: block;
  margin: 16px 0 8px;
}

input,
button {
  width: 100%;
  min-height: 54px;
  font: inherit;
}

input {
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: none;
  color: inherit;
}

button {
  margin-top: 24px;
  border: 0;
  border-radius: 27px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.errorlist {
  padding: 8px 0 0;
  color: var(--danger-text);
  font-weight: 700;
  list-style: none;
}
