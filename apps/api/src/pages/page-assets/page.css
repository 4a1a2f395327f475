html {
  color-scheme: light dark;
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 36rem;
  margin: auto;
  padding: 20px;
  overflow-wrap: anywhere;
}
h1 {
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
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  border-top: 1px solid;
}
nav a {
  padding: 12px 0;
}
