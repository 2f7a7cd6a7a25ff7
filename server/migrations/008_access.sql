-- Up Migration
-- Who may see what at a given instant. Every query that needs the answer joins one of these
-- functions; PostgreSQL inlines them, so a caller's WHERE clause reaches the underlying indexes.

CREATE FUNCTION school_date(instant timestamptz, timezone text) RETURNS date
LANGUAGE sql IMMUTABLE AS $$ SELECT (instant AT TIME ZONE timezone)::date $$;

CREATE FUNCTION current_assignments(instant timestamptz)
RETURNS TABLE (school_id uuid, staff_id uuid, class_id uuid, role text, covers_staff_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT a.school_id, a.staff_id, a.class_id, a.role, a.covers_staff_id
  FROM teacher_assignments a
  -- Subqueries instead of joins, so that each is one index lookup and the school is read only for cover.
  WHERE (SELECT archived_on IS NULL FROM classes WHERE id = a.class_id)
    AND (SELECT active FROM staff_users WHERE id = a.staff_id)
    AND (a.covers_staff_id IS NULL
         OR a.dates @> (SELECT school_date(instant, timezone) FROM schools WHERE id = a.school_id))
$$;

-- Guardians of active students. A restriction extends to the same account's other children in that class.
-- visible_from is the child's first day in the class, or the day after a restricted sibling's last there.
CREATE FUNCTION current_guardians(instant timestamptz)
RETURNS TABLE (school_id uuid, timezone text, guardian_id uuid, parent_user_id uuid,
               student_id uuid, class_id uuid, visible_from date, restricted boolean)
LANGUAGE sql STABLE AS $$
  SELECT e.school_id, s.timezone, g.id, g.parent_user_id, g.student_id, e.class_id,
         greatest(e.starts_on, (
           SELECT max(upper(other_enrolment.dates)) FROM guardians other
           JOIN enrolments other_enrolment ON other_enrolment.student_id = other.student_id
           WHERE other.parent_user_id = g.parent_user_id AND other.restricted
             AND other_enrolment.class_id = e.class_id
             AND other_enrolment.ends_on < school_date(instant, s.timezone)
         )),
         g.restricted OR EXISTS (
           SELECT FROM guardians other
           JOIN enrolments other_enrolment ON other_enrolment.student_id = other.student_id
           WHERE other.parent_user_id = g.parent_user_id AND other.restricted
             AND other_enrolment.class_id = e.class_id
             AND other_enrolment.dates @> school_date(instant, s.timezone)
         )
  FROM guardians g
  JOIN enrolments e ON e.student_id = g.student_id
  JOIN schools s ON s.id = e.school_id
  WHERE g.archived_at IS NULL
    AND school_date(instant, s.timezone) BETWEEN e.starts_on AND coalesce(e.ends_on, 'infinity')
$$;

CREATE FUNCTION diary_audience(instant timestamptz)
RETURNS TABLE (item_id uuid, guardian_id uuid, parent_user_id uuid, student_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT d.id, g.guardian_id, g.parent_user_id, g.student_id
  FROM diary_entries d
  JOIN current_guardians(instant) g ON g.class_id = d.class_id AND NOT g.restricted
  WHERE d.status = 'published'
    AND (school_date(d.published_at, g.timezone) >= g.visible_from
         OR (d.type = 'homework' AND d.due_date >= school_date(instant, g.timezone)))
$$;

CREATE FUNCTION activity_audience(instant timestamptz)
RETURNS TABLE (item_id uuid, guardian_id uuid, parent_user_id uuid, student_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT a.id, g.guardian_id, g.parent_user_id, g.student_id
  FROM activities a
  JOIN current_guardians(instant) g ON g.class_id = a.class_id AND NOT g.restricted
  WHERE NOT a.deleted
    AND (school_date(a.created_at, g.timezone) >= g.visible_from OR coalesce(a.ends_at, a.starts_at) > instant)
$$;

CREATE FUNCTION broadcast_audience(instant timestamptz)
RETURNS TABLE (item_id uuid, guardian_id uuid, parent_user_id uuid, student_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT b.id, g.guardian_id, g.parent_user_id, g.student_id
  FROM broadcasts b
  JOIN current_guardians(instant) g ON g.school_id = b.school_id AND NOT g.restricted
  WHERE CASE
    WHEN b.class_id IS NULL THEN school_date(b.sent_at, g.timezone) >=
      (SELECT min(starts_on) FROM enrolments WHERE student_id = g.student_id)
    ELSE b.class_id = g.class_id AND school_date(b.sent_at, g.timezone) >= g.visible_from
  END
$$;

CREATE FUNCTION absence_audience(instant timestamptz)
RETURNS TABLE (item_id uuid, guardian_id uuid, parent_user_id uuid, student_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT n.id, g.guardian_id, g.parent_user_id, g.student_id
  FROM absence_notices n
  JOIN current_guardians(instant) g ON g.student_id = n.student_id AND NOT g.restricted
  WHERE n.status IN ('sent', 'cleared')
$$;

-- staff_id and parent_user_id are null for a side that may no longer read the thread.
CREATE FUNCTION thread_access(instant timestamptz)
RETURNS TABLE (thread_id uuid, school_id uuid, staff_id uuid, parent_user_id uuid,
               current_class_id uuid, is_open boolean)
LANGUAGE sql STABLE AS $$
  SELECT t.id, t.school_id,
         CASE WHEN assigned.class_ids && ARRAY[t.class_id, g.class_id] THEN t.staff_id END,
         g.parent_user_id,
         g.class_id,
         coalesce(g.class_id = ANY (assigned.class_ids), false)
  FROM chat_threads t
  LEFT JOIN LATERAL (
    SELECT * FROM current_guardians(instant) WHERE guardian_id = t.guardian_id AND NOT restricted LIMIT 1
  ) g ON true
  CROSS JOIN LATERAL (
    SELECT array_agg(class_id) AS class_ids FROM current_assignments(instant)
    WHERE staff_id = t.staff_id AND class_id IN (t.class_id, g.class_id)
  ) assigned
$$;
