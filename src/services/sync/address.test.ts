import {cloudAt} from './address';

test.each([
  'https://sync.example.org',
  'http://127.0.0.1:8787',
  'http://localhost:8787/',
])('%s is a backend address', address =>
  expect(cloudAt(address)).not.toBeNull(),
);

test.each([
  '',
  'sync.example.org',
  'http://sync.example.org',
  'http://localhost:1@example.org',
])('"%s" is none', address => expect(cloudAt(address)).toBeNull());
