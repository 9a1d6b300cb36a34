export { default as common } from './common.json';
export { default as items } from './items.json';
export { default as expenses } from './expenses.json';
export { default as onboarding } from './onboarding.json';
export { default as pantry } from './pantry.json';
export { default as sync } from './sync.json';
