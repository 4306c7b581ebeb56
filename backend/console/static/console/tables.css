.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.search {
  position: relative;
  flex: 0 1 320px;
}
.search .icon {
  position: absolute;
  top: 12px;
  left: 12px;
  color: var(--textSecondary);
}
.search input {
  padding-left: 40px;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chips a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--buttonRadius);
  background: var(--surface);
  font-weight: 600;
}
.chips a:hover {
  background: var(--surfaceRaised);
}
.chips a[aria-current] {
  border-color: transparent;
  background: color-mix(in srgb, var(--accentText) var(--tint), transparent);
  color: var(--accentText);
}
.chips:not(:has(a)) {
  display: none;
}
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.pagination p {
  flex: 1 0 auto;
  padding-left: 4px;
  color: var(--textSecondary);
}
.cell {
  display: flex;
  align-items: center;
  gap: 12px;
}
.cell > span:last-child {
  display: grid;
}
td .cell strong {
  font-weight: 400;
}
.card > div:has(.result-list) {
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 0;
  background: none;
  box-shadow: none;
}
.card table {
  display: table;
  width: 100%;
  border-collapse: collapse;
}
.card thead {
  display: table-header-group;
}
.card tbody {
  display: table-row-group;
  background: none;
}
.card tr {
  display: table-row;
  position: relative;
  margin: 0;
  border: 0;
  border-radius: 0;
}
.card tbody tr {
  border-top: 1px solid var(--border);
}
.card :is(th, td) {
  position: static;
  display: table-cell;
  height: auto;
  padding: 10px 16px;
  border: 0;
  font-weight: 400;
  text-align: left;
  vertical-align: middle;
  white-space: normal;
  overflow: visible;
  overflow-wrap: break-word;
}
.card :is(th, td)::before {
  display: none;
}
.card tr > :first-child {
  padding-left: 20px;
}
.card thead th,
.card thead th a {
  padding-block: 12px;
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 600;
}
.card thead th a {
  padding: 0;
}
.card thead :is(.sortremove, .sortpriority) {
  display: none;
}
.card tbody th a {
  color: inherit;
}
.card tbody th a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.card tbody tr:has(th a):hover {
  background: color-mix(in srgb, var(--surfaceRaised) 50%, transparent);
}
.card tbody tr > :first-child strong {
  font-weight: 600;
}
.card td .link {
  position: relative;
}
@media (width < 720px) {
  .search {
    flex-grow: 1;
  }
  .card thead {
    display: none;
  }
  .card table,
  .card tbody {
    display: block;
  }
  .card tbody tr {
    display: block;
    padding: 12px 0;
  }
  .card tbody:first-of-type tr:first-child {
    border-top: 0;
  }
  .chips {
    flex-wrap: nowrap;
    overflow-x: auto;
    white-space: nowrap;
  }
  .card tbody tr > td:empty {
    display: none;
  }
  .card tbody tr > :is(th, td):first-child {
    padding: 3px 16px 6px;
  }
  .card tbody tr > :is(th, td) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    min-height: 0;
    padding: 3px 16px;
    overflow-wrap: anywhere;
  }
  .card tbody td:not(:first-child) {
    text-align: right;
  }
  .card td.field-role:not(:first-child)::before {
    text-transform: capitalize;
  }
  .card td:not(:first-child)::before {
    content: attr(data-label);
    display: block;
    flex: none;
    margin: 0;
    color: var(--textSecondary);
    font-weight: 400;
    text-transform: none;
  }
}
