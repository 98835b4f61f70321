/** Matches `safetyNoticeSchema`, for the row of `safety_notices` that is in scope as `notice`. */
export const SAFETY_NOTICE_JSON = `json_build_object(
  'id', notice.id, 'title', notice.title, 'description', notice.description,
  'instructions', notice.instructions,
  'producedFrom', notice.produced_from, 'producedUntil', notice.produced_until,
  'issuedAt', to_char(
    coalesce(notice.corrected_at, notice.published_at) AT TIME ZONE 'UTC',
    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )
)`;

/** The published notices of the row of `products` in scope, newest first. */
export const PRODUCT_SAFETY_NOTICES = `(
  SELECT coalesce(json_agg(${SAFETY_NOTICE_JSON} ORDER BY notice.published_at DESC, notice.id), '[]')
  FROM safety_notices notice WHERE notice.product_id = products.id AND notice.state = 'published'
)`;
