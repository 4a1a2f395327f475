html {
  --canvas: #f6fffe;
  --ink: #0f172a;
  --accent: #0f766e;
  --danger: #b91c1c;
  color-scheme: light dark;
  background: var(--canvas);
  color: var(--ink);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
@media (prefers-color-scheme: dark) {
  html {
    --canvas: #0b1220;
    --ink: #f1f5f9;
    --accent: #5eead4;
    --danger: #fca5a5;
  }
}
body {
  max-width: 36rem;
  margin: auto;
  padding: 20px;
  overflow-wrap: anywhere;
}
a {
  color: var(--accent);
}
ul {
  padding-left: 1.2em;
}
li + li {
  margin-top: 0.5em;
}
h1 {
  font-size: 1.6rem;
  line-height: 1.2;
}
h2 {
  margin-bottom: 0;
  font-size: 1.15rem;
}
input,
button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  margin: 4px 0 12px;
  padding: 0 12px;
  font: inherit;
}
input {
  border: 1px solid;
  border-radius: 12px;
  background: none;
}
button {
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--canvas);
  font-weight: 600;
}
button:active,
button:disabled {
  opacity: 0.6;
}
#confirm button {
  background: var(--danger);
}
#result {
  font-weight: 600;
  scroll-margin: 20px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  border-top: 1px solid;
}
nav a {
  padding: 12px 0;
}
