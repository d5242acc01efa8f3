const GENERATED_NAME_PATTERNS = [
  // A generic word with a counter or timestamp: "Scan 2027-01-08 09:30", "IMG_0042", "image (3)".
  /^(scan(ned document)?|img|image|photo|pxl|dscn?|screenshot|doc(ument)?|file|attachment|download|untitled)([\d\s_:.()-]|at|am|pm|wa)*$/i,
  // A UUID, a hash or a timestamp.
  /^[\da-f_-]{14,}$/i,
  // A file name in snake case or lowercase kebab case.
  /^[^\s_]+(_[^\s_]+)+$|^[a-z]{2,}(-[a-z\d]+)+$/,
];

/** Returns true if `name` appears to come from a device or a program and not from a person. */
export function isGeneratedName(name: string): boolean {
  return GENERATED_NAME_PATTERNS.some((pattern) => pattern.test(name));
}
