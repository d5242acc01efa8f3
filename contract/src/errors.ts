/** The HTTP status and the default user-facing message of each error code. */
export const ERROR_DEFINITIONS = {
  invalid_request: { status: 400, message: "That request isn't valid." },
  wrong_password: { status: 400, message: "That isn't your current password." },
  invalid_code: { status: 401, message: 'That code is wrong or has expired. Ask for a new one.' },
  invalid_credentials: { status: 401, message: "That e-mail address and password don't match." },
  unauthenticated: { status: 401, message: 'Please sign in.' },
  forbidden: { status: 403, message: "This item isn't available." },
  owner_required: { status: 403, message: 'Only an owner can do this.' },
  sensitive_access_required: {
    status: 403,
    message: 'Only someone with access to sensitive papers can turn this off.',
  },
  consent_required: { status: 403, message: 'Turn on AI Suggestions in Account first.' },
  business_required: { status: 403, message: 'Create or join a business first.' },
  invite_required: {
    status: 403,
    message: 'You need an invite to sign up here. Ask an owner to invite this e-mail address.',
  },
  invalid_origin: { status: 403, message: "This request didn't come from Drawerful." },
  route_not_found: { status: 404, message: "There's nothing at this address." },
  page_not_found: { status: 404, message: 'This paper has no such page.' },
  invite_not_found: { status: 404, message: "We don't know that code. Check it and try again." },
  invite_used: { status: 409, message: 'This invite has already been used.' },
  invite_expired: { status: 409, message: 'This invite has expired. Ask for a new one.' },
  invite_revoked: {
    status: 409,
    message: 'This invite was canceled or replaced. Ask for a new one.',
  },
  invite_email_mismatch: {
    status: 409,
    message: 'This invite is for another e-mail address. Sign in with the one it was sent to.',
  },
  email_taken: { status: 409, message: 'This address already has an account. Sign in instead.' },
  already_member: { status: 409, message: 'You already belong to a business.' },
  last_owner: {
    status: 409,
    message: 'A business needs an owner. Make someone else an owner first.',
  },
  name_taken: { status: 409, message: 'That name is already in use here.' },
  not_empty: { status: 409, message: 'It still holds papers. Move or delete them first.' },
  always_sensitive: { status: 409, message: 'Papers in this folder are always sensitive.' },
  no_owner_access: {
    status: 409,
    message:
      'With this lock, no owner could open some of what is inside. Include the other owners.',
  },
  move_confirmation_required: {
    status: 409,
    message: 'This move shows the paper to people whom a lock keeps out.',
  },
  assignee_no_access: {
    status: 409,
    message: "That person can't see this paper. Choose someone else.",
  },
  review_item_done: { status: 409, message: 'This item is already done.' },
  document_id_conflict: { status: 409, message: 'This id is already in use.' },
  page_index_conflict: { status: 409, message: 'Another page is already at this position.' },
  pages_changed: {
    status: 409,
    message: "This paper's pages changed while you were editing. Reload them and try again.",
  },
  pages_not_editable: { status: 409, message: "These pages can't be edited or merged." },
  no_pages: { status: 409, message: 'This paper has no pages. Add a page or delete it.' },
  file_too_large: { status: 413, message: 'This file is over the 50 MB limit.' },
  image_too_large: { status: 413, message: 'This image is over the 210 megapixel limit.' },
  too_many_pages: { status: 413, message: 'A document can have at most 2,000 pages.' },
  request_too_large: { status: 413, message: 'This request is too large.' },
  unsupported_file_type: { status: 415, message: "This file type can't be filed." },
  empty_file: { status: 422, message: 'This file is empty.' },
  hash_mismatch: { status: 422, message: "This file doesn't match its checksum. Send it again." },
  unreadable_file: {
    status: 422,
    message: "This file is damaged or cut off, so it can't be read.",
  },
  password_protected: {
    status: 422,
    message: "A PDF that needs a password can't be combined with other pages.",
  },
  rate_limited: { status: 429, message: 'Too many tries. Wait a few minutes and try again.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  stored_file_damaged: {
    status: 500,
    message:
      "This paper's stored file is damaged. Ask whoever runs your Drawerful server to mend it from a backup.",
  },
  service_unavailable: { status: 503, message: "The server can't do this right now. Try again." },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;
