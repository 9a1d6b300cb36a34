import { formatMoneyInput } from '@/lib/format/money';

export const UPI_BASE_URL = 'upi://pay';

/** iOS has no chooser for a scheme that several apps handle, so each app has a URL of its own. */
export const IOS_PAYMENT_APPS = [
  { name: 'Google Pay', baseUrl: 'tez://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
];

export interface UpiRequest {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}

export function buildUpiUrl(request: UpiRequest, baseUrl = UPI_BASE_URL): string {
  // URLSearchParams would write a space as "+", which a URI parser does not decode.
  const parameters = [
    `pa=${encodeURIComponent(request.upiId).replace('%40', '@')}`,
    `pn=${encodeURIComponent(request.payeeName)}`,
    `am=${formatMoneyInput(request.amountPaise).replaceAll(',', '')}`,
    'cu=INR',
    `tn=${encodeURIComponent(request.note)}`,
  ];
  return `${baseUrl}?${parameters.join('&')}`;
}
