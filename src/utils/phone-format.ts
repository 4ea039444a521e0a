/** Formats a Thai mobile number in E.164 as it is written in Thailand: `081 234 5678`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+66(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
