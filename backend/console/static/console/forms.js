// The server refuses an oversized body before Django can render a form error.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
    input.reportValidity();
  });
}

// A double click would post twice. The button stays enabled, because its name must be posted.
const submittedForms = new Set();
document.addEventListener('submit', (event) => {
  if (event.target.method !== 'post') return;
  if (submittedForms.has(event.target)) event.preventDefault();
  submittedForms.add(event.target);
});
window.addEventListener('pageshow', () => submittedForms.clear());

const timeZoneSelect = document.querySelector('select[name="timezone"]');
if (timeZoneSelect?.value === '') {
  timeZoneSelect.value = Intl.DateTimeFormat().resolvedOptions().timeZone;
}

document.querySelector('.form [aria-invalid="true"]')?.focus();
