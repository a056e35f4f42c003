import { getDialUrl, parsePhoneNumber } from './phoneNumber';

/** Returns what to ask before saving a contact. A saved number is not asked about again. */
export const listContactWarnings = ({ record, storedRecord, regionCode }) => {
  const { warning } = parsePhoneNumber(record.phone, regionCode);
  const isSavedNumber =
    storedRecord && getDialUrl(storedRecord.phone) === getDialUrl(record.phone);

  return warning && !isSavedNumber
    ? [{ title: 'Save anyway?', message: warning, confirmLabel: 'Save anyway' }]
    : [];
};
