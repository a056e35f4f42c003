export const capitalizeText = text => text[0].toUpperCase() + text.slice(1);
