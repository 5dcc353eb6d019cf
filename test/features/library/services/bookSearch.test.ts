import { createBookSearch } from "../../../../src/features/library/services/bookSearch";

const searchBooks = createBookSearch([
  { title: "Les Misérables", author: "Victor Hugo" },
  { title: "Either/Or", author: "Søren Kierkegaard" },
  { title: "Тихая гавань", author: "" },
  { title: "Gulliver’s Travels", author: "Jonathan Swift" },
  { title: "100% Sleep", author: "" },
]);

test.each([
  ["MISERABLES", "Les Misérables"],
  ["soren", "Either/Or"],
  ["ТИХАЯ", "Тихая гавань"],
  ["gulliver's", "Gulliver’s Travels"],
  ["hugo  les", "Les Misérables"],
  ["%", "100% Sleep"],
])("finds for %j only %j", (query, expectedTitle) => {
  expect(searchBooks(query).map(({ title }) => title)).toEqual([expectedTitle]);
});

test("requires every word to match", () => {
  expect(searchBooks("hugo travels")).toEqual([]);
});
