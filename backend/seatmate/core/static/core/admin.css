/* Unfold ships only the utility classes that its own templates use. */

.link {
  color: var(--color-primary-700);
  font-weight: 600;
  text-decoration: underline;
}

.dark .link {
  color: var(--color-primary-500);
}

.section-title {
  margin: 28px 0 12px;
  font-size: 17px;
  font-weight: 600;
}

.row-list {
  border: 1px solid var(--color-base-200);
  border-radius: var(--border-radius);
}

.row-list > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 16px;
  overflow-wrap: anywhere;
}

.row-list > li + li {
  border-top: 1px solid var(--color-base-200);
}

.row-list > li > :first-child {
  flex: 1 1 180px;
}

.dark .row-list,
.dark .row-list > li {
  border-color: var(--color-base-800);
}

.row-list.urgent {
  border-color: #c62f2f;
  background: #fdeaea;
  color: #7d1414;
}

.row-list.urgent .link {
  color: inherit;
}

.state {
  padding: 2px 12px;
  border-radius: 12px;
  background: #e0f1e8;
  color: #0a6f4d;
  font-weight: 600;
}

.state-pending {
  background: #fdf0d5;
  color: #7a4b00;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 16px 0;
}

.button-row > * {
  padding: 12px 20px;
  border-radius: var(--border-radius);
  background: var(--color-primary-100);
  color: var(--color-primary-700);
  font-weight: 600;
  cursor: pointer;
}

.button-row > :first-child {
  background: var(--color-primary-600);
  color: #ffffff;
}

.instructions {
  max-width: 70ch;
  margin-bottom: 16px;
}

.file-input::file-selector-button {
  margin-right: 12px;
  padding: 12px 20px;
  border-radius: var(--border-radius);
  background: var(--color-primary-100);
  color: var(--color-primary-700);
  font-weight: 600;
  cursor: pointer;
}
