aside {
  overflow-y: auto;
  background: #20242b;
  color: #e6e8ec;
  color-scheme: dark;
  font:
    13px/1.5 system-ui,
    sans-serif;
}
.simulator {
  padding: 8px 4px;
}
.simulator[open] {
  width: 250px;
  padding: 8px 14px;
}
.simulator > summary {
  cursor: pointer;
  font-weight: 700;
}
.simulator:not([open]) > summary {
  writing-mode: vertical-rl;
}
.simulator h2 {
  margin: 14px 0 4px;
  color: #f5a623;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.simulator label {
  display: block;
}
.simulator button {
  margin: 3px 3px 3px 0;
}
.simulator p {
  margin: 2px 0;
}
.simulator pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
