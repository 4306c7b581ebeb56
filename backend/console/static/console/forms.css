.form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 12px;
}
.form > * {
  grid-column: 1 / -1;
}
.form > :is(.field-lat, .field-lng) {
  grid-column: auto;
}
.form header p {
  margin-top: 6px;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field > label,
.field legend,
.toggle {
  font-weight: 600;
}
.field :is(input:not([type='checkbox'], [type='radio']), select),
.search input,
.select2-container .select2-selection--single {
  width: 100%;
  max-width: none;
  height: 44px;
  padding: 0 14px;
  border: 1px solid color-mix(in srgb, var(--textSecondary) 45%, transparent);
  border-radius: var(--buttonRadius);
  background: var(--surface);
  box-shadow: none;
  color: var(--textPrimary);
  font-weight: 400;
}
.field.field select {
  appearance: none;
  padding-right: 32px;
  background-image: url('chevron.svg');
  background-position: right 10px center;
  background-repeat: no-repeat;
}
.field :is(input, select)[aria-invalid='true'] {
  border-color: var(--danger);
}
.field > div:has(> input, > select) {
  max-width: none;
}
.field select + .material-symbols-outlined {
  display: none;
}
input::placeholder {
  color: var(--textSecondary);
}
.field .errorlist {
  color: var(--danger);
  font-size: 13px;
  font-weight: 500;
}
.field fieldset label,
.toggle {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  cursor: pointer;
}
.form input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  min-width: 0;
  height: 18px;
  appearance: auto;
  accent-color: var(--accent);
}
.form input[type='checkbox']::after {
  display: none;
}
.toggle {
  min-height: 24px;
}
.toggle ~ .hint {
  margin: -4px 0 0 28px;
}
.field.field-file input[type='file'] {
  height: auto;
  padding: 32px 20px;
  border-style: dashed;
  color: var(--textSecondary);
}
input::file-selector-button {
  margin-right: 12px;
  padding: 12px 18px;
  border-radius: var(--buttonRadius);
  background: color-mix(in srgb, var(--accentText) var(--tint), transparent);
  color: var(--accentText);
  font-weight: 600;
  cursor: pointer;
}
.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(132px, 1fr));
  align-items: start;
  gap: 8px;
}
.filters label {
  color: var(--textSecondary);
  font-size: 12px;
}
.filters .button {
  margin-top: 26px;
}
.filters .field :is(input:not([type='hidden']), select) {
  padding-inline: 10px;
}

/* The unit picker is Django admin's Select2 widget, whose own rules use long selectors. */
.field .select2-container {
  border: 0 !important;
  outline: 0 !important;
  background: none !important;
  box-shadow: none !important;
  width: 100% !important;
  max-width: none;
}
.select2-container .select2-selection__rendered {
  padding: 0 !important;
  color: var(--textPrimary) !important;
  line-height: 42px !important;
}
.select2-container .select2-dropdown {
  border: 1px solid var(--border) !important;
  border-radius: var(--buttonRadius) !important;
  background: var(--surface) !important;
  box-shadow: 0 12px 32px rgb(0 0 0 / 30%) !important;
  overflow: hidden;
}
.select2-container :is(.select2-results__option, .select2-search, .select2-search__field) {
  background: var(--surface) !important;
  color: var(--textPrimary) !important;
}
.select2-container .select2-results__option.select2-results__option--highlighted {
  background: var(--accent) !important;
  color: var(--onAccent) !important;
}
@media (width < 900px) {
  /* Safari on iOS zooms in on a field with smaller text. */
  :is(.field, .search) :is(input, select) {
    font-size: 16px;
  }
  .field fieldset label {
    min-height: 44px;
  }
  .toggle {
    margin-block: -10px;
    padding-block: 12px;
  }
}
