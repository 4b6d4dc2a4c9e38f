.widget.notification {
  border-color: var(--action);

  header b {
    flex: 1;
  }
  .words {
    color: var(--ink);
    font-weight: 500;
    text-align: left;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
}
