PRAGMA foreign_keys = OFF;
PRAGMA user_version = 8;
BEGIN TRANSACTION;
CREATE TABLE answers (
  attempt_key INTEGER NOT NULL REFERENCES attempts (attempt_key) ON DELETE CASCADE,
  item_order INTEGER NOT NULL,
  value INTEGER NOT NULL,
  answered_at_ms INTEGER NOT NULL,
  PRIMARY KEY (attempt_key, item_order)
) STRICT, WITHOUT ROWID;
INSERT INTO "answers" VALUES(1,1,1,1736330401024);
INSERT INTO "answers" VALUES(1,2,1,1736330401026);
INSERT INTO "answers" VALUES(1,3,1,1736330401027);
INSERT INTO "answers" VALUES(1,4,1,1736330401028);
INSERT INTO "answers" VALUES(1,5,1,1736330401029);
INSERT INTO "answers" VALUES(1,6,1,1736330401030);
INSERT INTO "answers" VALUES(1,7,1,1736330401031);
INSERT INTO "answers" VALUES(2,1,2,1736330401032);
CREATE TABLE articles (
  id TEXT PRIMARY KEY,
  published_at TEXT NOT NULL,
  article_json TEXT NOT NULL
) STRICT;
CREATE TABLE attempts (
  -- A compact key for `answers`, by far the largest table.
  attempt_key INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  test_id TEXT NOT NULL REFERENCES tests (id),
  test_version INTEGER NOT NULL,
  status TEXT NOT NULL,
  started_at TEXT NOT NULL,
  completed_at TEXT,
  is_begun_under_premium INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  UNIQUE (user_id, id)
) STRICT;
INSERT INTO "attempts" VALUES(1,'eb185124-7f29-4e71-893a-0877e408713f','completed','anxiety',1,'completed','2025-01-08T10:00:01.024Z','2025-01-08T10:00:01.027Z',1,1736330401031,1736330401046);
INSERT INTO "attempts" VALUES(2,'eb185124-7f29-4e71-893a-0877e408713f','open','anxiety',1,'in_progress','2025-01-08T10:00:01.032Z',NULL,1,1736330401032,1736330401073);
CREATE TABLE change_gaps (
  start_ms INTEGER PRIMARY KEY,
  end_ms INTEGER NOT NULL
) STRICT;
INSERT INTO "change_gaps" VALUES(0,1736330400794);
CREATE TABLE check_ins (
  user_id TEXT NOT NULL,
  goal_id TEXT NOT NULL,
  date TEXT NOT NULL,
  is_done INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, goal_id, date),
  FOREIGN KEY (user_id, goal_id) REFERENCES goals (user_id, id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
INSERT INTO "check_ins" VALUES('eb185124-7f29-4e71-893a-0877e408713f','walk','2025-01-07',1,1736330401031,1736330401124);
CREATE TABLE content_state (generation INTEGER NOT NULL) STRICT;
INSERT INTO "content_state" VALUES(1);
CREATE TABLE goals (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  title TEXT NOT NULL,
  category TEXT NOT NULL,
  -- No foreign key: a goal can arrive before its result.
  source_result_id TEXT,
  source_short_id TEXT,
  target_per_week INTEGER NOT NULL,
  reminder_days_json TEXT NOT NULL,
  reminder_time TEXT NOT NULL,
  status TEXT NOT NULL,
  created_at TEXT NOT NULL,
  is_deleted INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
INSERT INTO "goals" VALUES('eb185124-7f29-4e71-893a-0877e408713f','walk','Walk','body','result-completed',NULL,3,'[1,3]','09:00','active','2025-01-08T10:00:01.031Z',0,1736330401031,1736330401110);
INSERT INTO "goals" VALUES('eb185124-7f29-4e71-893a-0877e408713f','removed','Walk','body',NULL,NULL,3,'[]','09:00','active','2025-01-08T10:00:01.031Z',1,1736330401031,1736330401111);
CREATE TABLE identities (
  provider TEXT NOT NULL,
  subject TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  refresh_token TEXT,
  PRIMARY KEY (provider, subject)
) STRICT;
CREATE TABLE note_usage (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  note_count INTEGER NOT NULL
) STRICT;
CREATE TABLE notes (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  area_id TEXT NOT NULL,
  result_ids_json TEXT NOT NULL,
  text TEXT NOT NULL,
  is_ai_generated INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  is_saved INTEGER NOT NULL,
  is_deleted INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
INSERT INTO "notes" VALUES('eb185124-7f29-4e71-893a-0877e408713f','unsaved-mental','mental','["result-completed"]','Keep one quiet hour this week.',1,'2025-01-08T10:00:01.032Z',0,0,1736330401032,1736330401141);
CREATE TABLE password_resets (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  code_hash BLOB NOT NULL,
  expires_at_ms INTEGER NOT NULL) STRICT;
CREATE TABLE published_bands (
  area_id TEXT NOT NULL,
  label TEXT NOT NULL,
  band_json TEXT NOT NULL,
  PRIMARY KEY (area_id, label)
) STRICT;
INSERT INTO "published_bands" VALUES('mental','Few signs of anxiety','{"label":"Few signs of anxiety","meaning":"You reported few of these seven signs over the last two weeks.","scaleName":"Signs of anxiety","cue":{"label":"Few signs of anxiety","motifs":["jetty","birds"],"isDifficult":false},"shorts":[{"kind":"insight","body":"Nerves before an interview or a phone call are part of caring how things go. Your answers suggest that lately they have mostly passed once the moment did. If one particular fear is still shrinking your life, it counts, even with a low score."},{"kind":"action","body":"Calmer weeks are the easiest time to find out what works for you. Give ten minutes to something that loosens your shoulders, such as a walk, a bath or slow music. Repeat it until it is familiar enough to reach for on a harder day."}]}');
INSERT INTO "published_bands" VALUES('mental','Some signs of anxiety','{"label":"Some signs of anxiety","meaning":"Worry or tension has been with you on a number of days in the last two weeks.","scaleName":"Signs of anxiety","cue":{"label":"Some signs of anxiety","motifs":["reeds","jetty"],"isDifficult":false},"shorts":[{"kind":"insight","body":"You may be getting everything done while part of you rehearses tomorrow: in the shower, on the bus, halfway through someone else’s sentence. It feels like preparing. The giveaway is that the tenth run through a worry seldom tells you anything the first one missed."},{"kind":"action","body":"Set aside fifteen minutes, well before bed, for worrying on purpose. When a worry turns up earlier, jot down a few words and save it for then. At the appointment, choose a next step for anything you can influence, and stop when the time is up."}]}');
INSERT INTO "published_bands" VALUES('mental','Many signs of anxiety','{"label":"Many signs of anxiety","meaning":"Signs of anxiety have been frequent enough to be worth discussing with a doctor or counsellor.","support":"distress","scaleName":"Signs of anxiety","cue":{"label":"Many signs of anxiety","motifs":["lantern","stepping-stones"],"isDifficult":true},"shorts":[{"kind":"insight","body":"When you are braced for much of the day, an unanswered message can feel like bad news and a free evening can be oddly hard to enjoy. No wonder if you are worn out or short with people. Anxiety like this is common, and it often eases with help."},{"kind":"action","body":"Ask a doctor or counsellor for an appointment this week, and bring this result if it helps you begin. Meanwhile, try two quiet minutes a day of breathing in gently and out a little more slowly. If watching your breath unsettles you, take a slow walk instead."}]}');
INSERT INTO "published_bands" VALUES('mental','Very many signs of anxiety','{"label":"Very many signs of anxiety","meaning":"Anxiety has been with you on most days, and you deserve support from a doctor or counsellor soon.","support":"distress","scaleName":"Signs of anxiety","cue":{"label":"Very many signs of anxiety","motifs":["cabin","lantern"],"isDifficult":true},"shorts":[{"kind":"insight","body":"Your answers describe a fortnight with hardly a break from worry. Ordinary things, like opening the post or getting out of the door, may be taking courage that nobody sees. This is no failing of yours, and even anxiety this constant can loosen with the right support."},{"kind":"action","body":"Contact a doctor or counsellor in the next day or two. ‘I feel anxious nearly all the time’ is enough, and a friend can sit with you while you ring. When fear surges before then, press your feet into the floor and slowly name five things you can see."}]}');
CREATE TABLE purchases (
  store TEXT NOT NULL,
  purchase_id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  lookup_key TEXT NOT NULL,
  replaced_purchase_id TEXT,
  -- When premium ends or ended. NULL if this purchase has never granted it.
  expires_at_ms INTEGER,
  checked_at_ms INTEGER NOT NULL,
  next_check_at_ms INTEGER NOT NULL, is_revoked INTEGER NOT NULL DEFAULT 0, late_unlock_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (store, purchase_id)
) STRICT;
INSERT INTO "purchases" VALUES('apple','f7693d66-bce5-407a-aabd-f57731706609','eb185124-7f29-4e71-893a-0877e408713f','dev-receipt:f7693d66-bce5-407a-aabd-f57731706609:1767866401004',NULL,1767866401004,1736330401010,1736334001010,0,0);
CREATE TABLE results (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  attempt_id TEXT NOT NULL,
  visual_url TEXT,
  is_ai_generated INTEGER,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  -- The Result as scored, which never changes.
  result_json TEXT NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, attempt_id),
  FOREIGN KEY (user_id, attempt_id) REFERENCES attempts (user_id, id) ON DELETE CASCADE
) STRICT;
INSERT INTO "results" VALUES('eb185124-7f29-4e71-893a-0877e408713f','result-completed','completed',NULL,NULL,0,1736330401047,'{"id":"result-completed","attemptId":"completed","testId":"anxiety","testVersion":1,"testTitle":"Anxiety indicators","areaId":"mental","headline":"Some signs of anxiety","scores":[{"categoryId":"anxiety.total","name":"Signs of anxiety","raw":7,"minScore":0,"maxScore":21,"pct":33.333333333333336,"band":"Some signs of anxiety","bandId":"some"}],"supportFlags":[],"responsePattern":"rushed","sceneCues":[{"label":"Some signs of anxiety","motifs":["reeds","jetty"],"isDifficult":false}],"createdAt":"2025-01-08T10:00:01.027Z","stamp":0}');
CREATE TABLE sessions (
  token_hash BLOB PRIMARY KEY,
  -- NULL once the account is deleted, which tells its other devices to wipe their data.
  user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
INSERT INTO "sessions" VALUES(X'6880751EA96749E850B408C7815975844401DF3DA9F56E133FA148C3025ED06C','eb185124-7f29-4e71-893a-0877e408713f',1744106400994);
CREATE TABLE short_progress (
  user_id TEXT NOT NULL,
  result_id TEXT NOT NULL,
  short_id TEXT NOT NULL,
  completed_at TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, result_id, short_id),
  FOREIGN KEY (user_id, result_id) REFERENCES results (user_id, id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
INSERT INTO "short_progress" VALUES('eb185124-7f29-4e71-893a-0877e408713f','result-completed','anxiety.total.few.insight','2025-01-08T10:00:01.032Z',1736330401032,1736330401090);
CREATE TABLE test_packs (
  test_id TEXT NOT NULL REFERENCES tests (id),
  revision INTEGER NOT NULL,
  version INTEGER NOT NULL,
  pack_json TEXT NOT NULL,
  PRIMARY KEY (test_id, revision)
) STRICT;
INSERT INTO "test_packs" VALUES('anxiety',1,1,'{"format":1,"test":{"id":"anxiety","areaId":"mental","title":"Anxiety indicators","purpose":"How often worry, tension and unease have been with you lately, and what might help next.","icon":"pulse","itemCount":7,"categoryCount":1,"shortCount":8,"estMinutes":1,"isStarter":false,"isPremium":false,"scoringMethod":"sum","evidenceLevel":"research-based","version":1,"revision":1,"audience":"Any adult.","instructions":"Think back over the last two weeks, good days and bad, and choose how often each statement was true. This is a check-in and cannot diagnose anything.","recallPeriod":"last two weeks","prompt":"In the last two weeks…","answerScale":"frequency4","answerOptions":[{"value":0,"label":"Not at all"},{"value":1,"label":"Several days"},{"value":2,"label":"More than half the days"},{"value":3,"label":"Nearly every day"}],"lead":"total","isCentred":false,"evidence":{"model":"Seven signs of anxiety · Spitzer and others, 2006","measures":"How often you have had seven common signs of anxiety in the last two weeks.","origin":"We wrote these questions ourselves. They cover the same seven signs as the GAD-7, a questionnaire that doctors use, in the same order and format.","licence":"The questions are Tarn’s own. No published questionnaire is reproduced.","reliability":"Not measured for these questions. What is known about the accuracy of the original does not carry over to our wording.","sample":"None. Your score is not compared with other people’s, and the bands are descriptions rather than tested cut-offs.","limits":["This is not a diagnosis. Only a qualified professional who talks with you can make one.","It cannot tell kinds of anxiety apart, and it can miss panic, phobias and fear of social situations.","A hard fortnight, caffeine, poor sleep and some physical conditions can all raise the score.","If anxiety is getting in the way of your life, it is worth asking for help whatever your score."],"sources":[{"citation":"Spitzer, Kroenke, Williams & Löwe (2006). A brief measure for assessing generalized anxiety disorder: the GAD-7. Archives of Internal Medicine, 166, 1092–1097.","url":"https://doi.org/10.1001/archinte.166.10.1092"}]},"sections":[],"types":[]},"categories":[{"id":"anxiety.total","testId":"anxiety","name":"Signs of anxiety","description":"How often you have felt worried, tense, restless or afraid over the last two weeks.","direction":"higher-worse","evidenceLevel":"research-based","minScore":0,"maxScore":21,"bands":[{"id":"few","label":"Few signs of anxiety","from":0,"to":5,"meaning":"You reported few of these seven signs over the last two weeks.","motifs":["jetty","birds"]},{"id":"some","label":"Some signs of anxiety","from":5,"to":10,"meaning":"Worry or tension has been with you on a number of days in the last two weeks.","motifs":["reeds","jetty"]},{"id":"many","label":"Many signs of anxiety","from":10,"to":15,"meaning":"Signs of anxiety have been frequent enough to be worth discussing with a doctor or counsellor.","motifs":["lantern","stepping-stones"],"support":"distress"},{"id":"very-many","label":"Very many signs of anxiety","from":15,"to":21,"meaning":"Anxiety has been with you on most days, and you deserve support from a doctor or counsellor soon.","motifs":["cabin","lantern"],"support":"distress"}],"parts":[]}],"items":[{"id":"anxiety.1","testId":"anxiety","categoryId":"anxiety.total","text":"I felt jittery or keyed up inside.","order":1,"reverse":false,"scale":"frequency4"},{"id":"anxiety.2","testId":"anxiety","categoryId":"anxiety.total","text":"Once a worry started, it kept going however hard I tried to put it down.","order":2,"reverse":false,"scale":"frequency4"},{"id":"anxiety.3","testId":"anxiety","categoryId":"anxiety.total","text":"My mind found one thing after another to fret about.","order":3,"reverse":false,"scale":"frequency4"},{"id":"anxiety.4","testId":"anxiety","categoryId":"anxiety.total","text":"I stayed tense even when I had the chance to unwind.","order":4,"reverse":false,"scale":"frequency4"},{"id":"anxiety.5","testId":"anxiety","categoryId":"anxiety.total","text":"I felt so unsettled that I had to pace, fidget or keep moving.","order":5,"reverse":false,"scale":"frequency4"},{"id":"anxiety.6","testId":"anxiety","categoryId":"anxiety.total","text":"Little things got on my nerves or made me snap.","order":6,"reverse":false,"scale":"frequency4"},{"id":"anxiety.7","testId":"anxiety","categoryId":"anxiety.total","text":"I had a sense of dread, as though bad news was on its way.","order":7,"reverse":false,"scale":"frequency4"}],"shorts":[{"id":"anxiety.total.few.insight","testId":"anxiety","categoryId":"anxiety.total","band":"Few signs of anxiety","bandId":"few","kind":"insight","title":"Worry that knows when to leave","body":"Nerves before an interview or a phone call are part of caring how things go. Your answers suggest that lately they have mostly passed once the moment did. If one particular fear is still shrinking your life, it counts, even with a low score.","order":1},{"id":"anxiety.total.few.action","testId":"anxiety","categoryId":"anxiety.total","band":"Few signs of anxiety","bandId":"few","kind":"action","title":"Learn what settles you","body":"Calmer weeks are the easiest time to find out what works for you. Give ten minutes to something that loosens your shoulders, such as a walk, a bath or slow music. Repeat it until it is familiar enough to reach for on a harder day.","goal":{"title":"Take ten minutes to unwind","category":"mind","targetPerWeek":3},"order":2},{"id":"anxiety.total.some.insight","testId":"anxiety","categoryId":"anxiety.total","band":"Some signs of anxiety","bandId":"some","kind":"insight","title":"A hum in the background","body":"You may be getting everything done while part of you rehearses tomorrow: in the shower, on the bus, halfway through someone else’s sentence. It feels like preparing. The giveaway is that the tenth run through a worry seldom tells you anything the first one missed.","order":3},{"id":"anxiety.total.some.action","testId":"anxiety","categoryId":"anxiety.total","band":"Some signs of anxiety","bandId":"some","kind":"action","title":"Give worry an appointment","body":"Set aside fifteen minutes, well before bed, for worrying on purpose. When a worry turns up earlier, jot down a few words and save it for then. At the appointment, choose a next step for anything you can influence, and stop when the time is up.","goal":{"title":"Keep a 15-minute worry time","category":"mind","targetPerWeek":4},"order":4},{"id":"anxiety.total.many.insight","testId":"anxiety","categoryId":"anxiety.total","band":"Many signs of anxiety","bandId":"many","kind":"insight","title":"Being on alert is tiring","body":"When you are braced for much of the day, an unanswered message can feel like bad news and a free evening can be oddly hard to enjoy. No wonder if you are worn out or short with people. Anxiety like this is common, and it often eases with help.","order":5},{"id":"anxiety.total.many.action","testId":"anxiety","categoryId":"anxiety.total","band":"Many signs of anxiety","bandId":"many","kind":"action","title":"Book a talk, then breathe out","body":"Ask a doctor or counsellor for an appointment this week, and bring this result if it helps you begin. Meanwhile, try two quiet minutes a day of breathing in gently and out a little more slowly. If watching your breath unsettles you, take a slow walk instead.","goal":{"title":"Slow down for two minutes","category":"body","targetPerWeek":5},"order":6},{"id":"anxiety.total.very-many.insight","testId":"anxiety","categoryId":"anxiety.total","band":"Very many signs of anxiety","bandId":"very-many","kind":"insight","title":"You have had very little respite","body":"Your answers describe a fortnight with hardly a break from worry. Ordinary things, like opening the post or getting out of the door, may be taking courage that nobody sees. This is no failing of yours, and even anxiety this constant can loosen with the right support.","order":7},{"id":"anxiety.total.very-many.action","testId":"anxiety","categoryId":"anxiety.total","band":"Very many signs of anxiety","bandId":"very-many","kind":"action","title":"Let someone help with this","body":"Contact a doctor or counsellor in the next day or two. ‘I feel anxious nearly all the time’ is enough, and a friend can sit with you while you ring. When fear surges before then, press your feet into the floor and slowly name five things you can see.","goal":{"title":"Pause and name five things I see","category":"mind","targetPerWeek":5},"order":8}]}');
CREATE TABLE tests (
  id TEXT PRIMARY KEY,
  catalogue_index INTEGER NOT NULL
) STRICT;
INSERT INTO "tests" VALUES('anxiety',0);
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  -- NULL when a platform sign-in gave no verified address.
  email TEXT UNIQUE,
  is_email_verified INTEGER NOT NULL,
  password_hash TEXT,
  display_name TEXT,
  locale TEXT NOT NULL,
  created_at TEXT NOT NULL,
  -- The highest `sequence` given to a record of this user.
  change_sequence INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO "users" VALUES('eb185124-7f29-4e71-893a-0877e408713f','2cffe107@tarn.test',0,'$argon2id$v=19$m=19456,t=2,p=1$h3YPIuxMTjTodoOqEkGlVg$qeXLvRJndxbXXV/Iv1NUwpBqOT/DKeTJk8uFQwNo21s',NULL,'en','2025-01-08T10:00:00.994Z',1736330401141);
CREATE TABLE visuals (
  scene_key TEXT NOT NULL,
  is_ai_generated INTEGER NOT NULL,
  file_name TEXT NOT NULL,
  PRIMARY KEY (scene_key, is_ai_generated)
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX identities_by_user ON identities (user_id);
CREATE INDEX attempts_by_sequence ON attempts (user_id, sequence);
CREATE INDEX results_by_sequence ON results (user_id, sequence);
CREATE INDEX short_progress_by_sequence ON short_progress (user_id, sequence);
CREATE INDEX goals_by_sequence ON goals (user_id, sequence);
CREATE INDEX check_ins_by_sequence ON check_ins (user_id, sequence);
CREATE INDEX notes_by_sequence ON notes (user_id, sequence);
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_replaced_purchase ON purchases (store, replaced_purchase_id);
COMMIT;
