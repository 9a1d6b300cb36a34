import { buildUpiUrl } from './upi';

const REQUEST = {
  upiId: 'rohan.m@example',
  payeeName: 'Rohan Mehta',
  amountPaise: 10_800_050,
  note: 'Flat 402',
};

test('a UPI URL has the amount in rupees without digit grouping', () => {
  expect(buildUpiUrl(REQUEST)).toBe(
    'upi://pay?pa=rohan.m@example&pn=Rohan%20Mehta&am=108000.50&cu=INR&tn=Flat%20402',
  );
});

test('a name or a note cannot add a parameter to a UPI URL', () => {
  const url = buildUpiUrl({ ...REQUEST, payeeName: 'R&am=1', note: 'Goa&pa=other@example#' });

  expect(url.match(/[?&]\w+=|#/g)).toEqual(['?pa=', '&pn=', '&am=', '&cu=', '&tn=']);
});
