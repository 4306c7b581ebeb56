/** True for "4B", which reads as "Unit 4B". False for "Front desk" and "Suite 200". */
export function isUnitNumber(unitName: string): boolean {
  return !/\p{L}{3}/u.test(unitName);
}
