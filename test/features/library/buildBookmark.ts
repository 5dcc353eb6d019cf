export function buildBookmark(bookId: string) {
  return {
    id: "bookmark",
    bookId,
    positionSec: 600,
    note: "The picnic",
    createdAt: "2027-01-05T22:15:00.000Z",
  };
}
