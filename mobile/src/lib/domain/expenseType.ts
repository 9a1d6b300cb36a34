import type { ExpenseType } from '@/api/generated';

/** The first type with a keyword in the title wins: "Scooter rent" is transport, not rent. */
const KEYWORDS_BY_TYPE: [ExpenseType, string][] = [
  [
    'transport',
    `auto bike bus cab car cng diesel fastag ferry flight flights fuel irctc metro ola parking
     petrol rapido rickshaw scooter taxi toll train uber
     ऑटो कैब टैक्सी टोल ट्रेन पेट्रोल बस मेट्रो रिक्शा`,
  ],
  ['rent', 'landlord rent किराया'],
  [
    'utilities',
    `broadband cylinder dth electricity gas internet lpg maintenance power recharge water wifi
     इंटरनेट गैस पानी बिजली रिचार्ज सिलेंडर`,
  ],
  [
    'groceries',
    `atta bigbasket blinkit bread dmart eggs fruit fruits groceries grocery instamart jiomart
     kirana milk ration sabzi vegetables veggies zepto
     अंडे आटा किराना दूध फल राशन सब्जी सब्ज़ी`,
  ],
  [
    'food_out',
    `biryani breakfast cafe chai coffee dhaba dinner drinks lunch pizza restaurant swiggy zomato
     खाना चाय डिनर ढाबा नाश्ता बिरयानी लंच`,
  ],
];

/** Returns the type that an English or Hindi `title` suggests, or `other`. */
export function inferExpenseType(title: string): ExpenseType {
  const titleWords: string[] = title.toLowerCase().match(/[a-z]+|[\u0900-\u0963]+/g) ?? [];
  const match = KEYWORDS_BY_TYPE.find(([, keywords]) =>
    keywords.split(/\s+/).some((keyword) => titleWords.includes(keyword)),
  );
  return match?.[0] ?? 'other';
}
