const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export const escapeHtml = text =>
  text.replace(/[&<>"']/g, character => ENTITIES[character]);
