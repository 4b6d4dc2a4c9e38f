.widget {
  --brand: linear-gradient(135deg, #c14d00, #dd2476);
  display: grid;
  gap: 2px;
  padding: 12px 14px;
  border: 1px solid var(--edge);
  border-radius: 22px;
  background: var(--card);

  &.winner {
    --ink: #fff;
    --muted: #fff;
    --action: #fff;
    background: var(--brand);
  }

  header,
  footer,
  label,
  .answers {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
  }

  header,
  footer {
    flex-wrap: wrap;
    row-gap: 0;
  }
  footer {
    margin-top: 4px;
  }

  b {
    color: var(--action);
    font-size: 12px;
  }
  span {
    flex: 1;
  }
  progress {
    width: 64px;
    accent-color: var(--action);
  }
  .title {
    color: var(--ink);
    font-size: 18px;
    font-weight: 800;
    letter-spacing: -0.02em;
  }
  .caution {
    color: light-dark(#92400e, #f5c35b);
  }

  .answers button {
    flex: 1;
    margin: 6px 0 4px;
    padding: 9px;
    border-radius: 20px;
    font-size: 14px;

    & + button {
      background: var(--brand);
      color: #fff;
    }
    &:disabled {
      opacity: 0.6;
    }
  }
}
