id: sense-of-self
version: 1
revision: 1
title: "Sense of self"
area: positive
access: premium
icon: body
minutes: 6
scoring: mean
lead: standout
purpose: "Twelve sides of your relationship with yourself: what you believe about you, how you listen inwards and where others come in."
audience: "Any adult."
instructions: "Answer for how you generally are, leaving aside your best and worst days. Many of these scales have no better or worse end."
prompt: "How far do you agree?"
answers:
  scale: likert5
  labels: ["Strongly disagree", "Disagree", "In between", "Agree", "Strongly agree"]

evidence:
  level: research-based
  model: "Self-concept research · Rosenberg, Bandura, Campbell and others"
  measures: "Your beliefs about your worth and abilities, how much attention you pay to your inner life, and how you stand in relation to other people."
  origin: "We wrote these questions ourselves. Each scale follows an idea that psychologists have studied separately, such as self-esteem or self-efficacy. Gathering these twelve together was our choice."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The twelve scales do not form one tested model, so there is no total. The sources below cover three of them."
    - "Each scale rests on four questions. The bands are descriptions, and are not tested cut-offs."
    - "Cultures differ in how much they prize independence and a single, consistent self."
    - "Low mood darkens how people see themselves, and feeling little control can be an accurate reading of your circumstances."
  sources:
    - citation: "Campbell, Trapnell, Heine, Katz, Lavallee & Lehman (1996). Self-concept clarity: measurement, personality correlates, and cultural boundaries. Journal of Personality and Social Psychology, 70, 141–156."
      url: "https://doi.org/10.1037/0022-3514.70.1.141"
    - citation: "Bandura (1977). Self-efficacy: toward a unifying theory of behavioral change. Psychological Review, 84, 191–215."
      url: "https://doi.org/10.1037/0033-295X.84.2.191"
    - citation: "Rosenberg (1965). Society and the Adolescent Self-Image. Princeton University Press."
      url: "https://scholar.google.com/scholar?q=%22Society+and+the+Adolescent+Self-Image%22"

scales:
  - key: self-esteem
    name: "Self-worth"
    description: "How much you like and value yourself overall. Researchers call this self-esteem."
    direction: higher-better
    group: "What you believe about yourself"
    bands:
      - id: low
        from: 1
        label: "Slow to see your worth"
        meaning: "You often find it hard to like yourself or to feel that you count."
        motifs: [lantern, cabin]
        insight:
          title: "Praise slides off, criticism sticks"
          body: "A compliment means they’re being polite, while a frown means they have seen the truth. With the books kept that way, no amount of good news can change the balance. A low opinion of yourself can feel like knowledge, but it is a belief, and beliefs can shift."
        action:
          title: "Admit the evidence"
          body: "Whenever someone thanks you, seeks you out or says something nice, record their exact words and leave off your explanation. You aren’t required to agree. Read the page after a fortnight. If feeling worthless is with you most days, do tell a doctor or counsellor."
          goal: { title: "Record one good thing said to me", category: mind, perWeek: 3 }
      - id: middle
        from: 2.75
        label: "Worth that rises and dips"
        meaning: "You think reasonably well of yourself, though it depends on how things are going."
        motifs: [reeds, boat]
        insight:
          title: "Repriced every morning"
          body: "After good feedback or a warm evening, you quite like yourself. An unanswered message can take a surprising amount off. Usually one or two areas do most of the moving, such as work or being wanted, while failures elsewhere leave you entirely unbothered."
        action:
          title: "Spend time where there’s no score"
          body: "Give an hour to a person, animal or pastime that is indifferent to how well you’re doing. Go on a good week as well as a bad one. The more of your life that stands on such ground, the less any single result can move."
          goal: { title: "An hour where I’m not being rated", category: mind, perWeek: 1 }
      - id: high
        from: 4
        label: "Sure of your worth"
        meaning: "You have a settled liking and respect for yourself."
        motifs: [tree, wildflowers]
        insight:
          title: "Not everyone has to like you"
          body: "When somebody is cool towards you, it crosses your mind that they might be having a bad day. You ask for the refund, take the compliment and assume that you were invited because you’re wanted. All this saves energy that you may not know other people are spending."
        action:
          title: "Put your security to use"
          body: "You can bear to hear things that would flatten someone else, so go and get them. Ask a person you respect what one thing would make you easier to live or work with. Reply only with thanks, and think it over for a day."
          goal: { title: "Ask for one piece of frank feedback", category: growth, perWeek: 1 }

  - key: self-efficacy
    name: "Belief in your abilities"
    description: "How confident you are that you can do what a situation asks. Researchers call this self-efficacy."
    direction: higher-better
    group: "What you believe about yourself"
    bands:
      - id: low
        from: 1
        label: "Unsure of your abilities"
        meaning: "You often expect new or difficult tasks to be beyond you."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Beaten before the box is open"
          body: "An unfamiliar form or a flat-pack shelf can bring on a sinking feeling before you have read a word. The first snag then seems to confirm it, though confident people hit the same snag. This scale measures what you predict, and your actual ability may be well ahead."
        action:
          title: "Try for five minutes first"
          body: "Before handing a task over or putting it off, have a go alone for five minutes, with full permission to get help afterwards. Note how far you got. Confidence is mostly built from memories of managing, and this is a cheap way to make some."
          goal: { title: "Try a daunting task for five minutes", category: growth, perWeek: 3 }
      - id: middle
        from: 3
        label: "Capable on home ground"
        meaning: "You trust your abilities in familiar areas, and less so outside them."
        motifs: [cairn, bridge]
        insight:
          title: "Confidence that doesn’t travel"
          body: "You might handle a crisis at work without blinking and be undone by a call to the garage. In your own territory, not knowing something is merely the first step. Across the border it feels like proof that you shouldn’t be there, though the same methods would work."
        action:
          title: "Export your method"
          body: "Spell out how you tackle a new problem in the field you know best. Perhaps you find an example, break it up and ask one good question. Then apply those very steps to a small job in an area you avoid."
          goal: { title: "Use my know-how somewhere new", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Sure you can work it out"
        meaning: "You expect to be equal to most things, including those you have never tried."
        motifs: [boat, windmill]
        insight:
          title: "‘How hard can it be?’"
          body: "You say yes first and learn how afterwards, and a snag only makes you more interested. That has given you a wide and slightly random set of skills. Being able to do nearly anything can blur into agreeing to do everything, usually in less time than it takes."
        action:
          title: "Ask how long it took last time"
          body: "Before you take on the next challenge, skip the question of whether you can, and look up how many hours the last similar one really ate. Decide with that figure in view whether you want this one enough."
          goal: { title: "Check the real cost before a yes", category: career, perWeek: 1 }

  - key: control
    name: "Sense of control"
    description: "How far you feel that your own choices shape what happens to you."
    direction: higher-better
    group: "What you believe about yourself"
    bands:
      - id: low
        from: 1
        label: "Feels like a passenger"
        meaning: "Your life seems to be shaped mainly by luck, circumstances or other people."
        motifs: [lantern, path]
        insight:
          title: "Why plan, if it isn’t up to you?"
          body: "When rotas, landlords, illness or other people’s moods have overruled you often enough, you stop reaching for the controls. That is a reasonable lesson to have drawn. It does tend to spread, however, until it covers the corners where your choice would still make a difference."
        action:
          title: "Govern one small territory"
          body: "Claim something that answers to nobody else, like a windowsill, a drawer or the first ten minutes after waking. Decide how it will be, and make it so. Notice the plain fact that it changed because you chose."
          goal: { title: "Make one choice that is all mine", category: growth, perWeek: 4 }
      - id: middle
        from: 2.75
        label: "One hand on the tiller"
        meaning: "You feel that you steer some parts of your life, while others are out of your hands."
        motifs: [boat, reeds]
        insight:
          title: "A lot of ‘have to’"
          body: "You accept that life is part effort and part weather, which is about right. In a crowded week the line drifts, though, and things you once chose begin to feel imposed. Some of your fixed arrangements may simply never have been questioned."
        action:
          title: "Push gently on one fixed thing"
          body: "Find something you put up with as a given, such as a meeting time, a price or who does the Friday run. Ask once, pleasantly, whether it could be different. Either answer improves your map of what really can move."
          goal: { title: "Ask if one ‘given’ can change", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Author of your own days"
        meaning: "You feel strongly that what you do decides how your life goes."
        motifs: [path, windmill]
        insight:
          title: "Straight to ‘What can I do?’"
          body: "You don’t complain for long before you start looking for the lever. It gets a lot changed. The hard days for you are the ones with no lever at all, such as waiting for results, when you may hunt for something you did wrong sooner than accept plain bad luck."
        action:
          title: "Give luck its share"
          body: "Take one recent outcome, good or bad, and name three things that affected it which you could not have controlled. It makes for lighter self-blame when things fail, and more patience with people whose efforts haven’t paid off."
          goal: { title: "Name what wasn’t up to me", category: mind, perWeek: 1 }

  - key: growth-beliefs
    name: "Belief that you can change"
    description: "How far you see your abilities and habits as things that can develop."
    direction: neutral
    group: "What you believe about yourself"
    bands:
      - id: low
        from: 1
        label: "Takes your nature as given"
        meaning: "You see your talents and character as largely settled."
        motifs: [tree, cairn]
        insight:
          title: "‘I’ve never been a numbers person’"
          body: "You know your grain and work with it, which spares you a lot of fruitless self-improvement. Some of those verdicts were reached long ago, though, perhaps by a child having one bad term. They may have stood partly because they were never put to a second trial."
        action:
          title: "Run a three-week trial"
          body: "Take a tiny skill from a field you have written off, like sketching a mug or adding up a bill in your head. Save your first attempt, practise for five minutes at a time, and compare after three weeks. Let the results decide."
          goal: { title: "Five minutes on an ‘I can’t’ skill", category: growth, perWeek: 3 }
      - id: middle
        from: 3
        label: "Sees some room to change"
        meaning: "You think that some things about you can develop, and that others are here to stay."
        motifs: [stepping-stones, tree]
        insight:
          title: "Skills yes, temperament no"
          body: "You’d readily agree that you could learn Italian or plastering. About your impatience or shyness you may be more resigned. Such things do move, but so slowly that it’s like watching a hedge grow, and the person living with them is often the last to see it."
        action:
          title: "Consult a long-standing witness"
          body: "Ask someone who knew you years ago how you have changed, or reread some old messages. Work out what you kept doing that brought the change about. Then give a current sticking point a small, regular dose of the same."
          goal: { title: "Practise a trait I want more of", category: growth, perWeek: 2 }
      - id: high
        from: 4
        label: "Confident you can change"
        meaning: "You believe that you can develop almost any side of yourself."
        motifs: [wildflowers, balloon]
        insight:
          title: "Bad at it, so far"
          body: "Being the worst in the class doesn’t trouble you much, since you take it as a starting position. You hear criticism as instructions. The shadow side is that if everything about you could be improved, then everything can begin to look like homework."
        action:
          title: "Grow one thing, and let one be"
          body: "Name the single skill you most want to develop this season, and practise its hardest part. At the same time, name one thing at which you will stay cheerfully mediocre. Knowing that you could improve leaves you free to decide not to."
          goal: { title: "Practise my one chosen skill", category: growth, perWeek: 3 }

  - key: clarity
    name: "Knowing who you are"
    description: "How clear and settled your picture of yourself is. Researchers call this self-concept clarity."
    direction: higher-better
    group: "How you listen inwards"
    bands:
      - id: low
        from: 1
        label: "Still sketching yourself"
        meaning: "Your picture of who you are is blurred, or changes often."
        motifs: [boat, lantern]
        insight:
          title: "‘Tell us a bit about yourself’"
          body: "Few requests are worse. You can pick up tastes and ambitions from whoever you were last with, and one stray remark about your character can occupy you for days. This is common after a move, a break-up or years of fitting round others, and it can settle."
        action:
          title: "Start with small certainties"
          body: "Leave ‘Who am I?’ aside and gather facts that you’re sure of when nobody is around. You like the window seat, hate coriander, feel better near water. Add one a day to a running list. An outline appears from dots like these."
          goal: { title: "Note one thing I know about me", category: mind, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Clear core, soft edges"
        meaning: "You know the main things about yourself, while some questions are still open."
        motifs: [jetty, path]
        insight:
          title: "Is that my wish or theirs?"
          body: "Day to day you know what you’re like. Then a friend announces a move abroad or a promotion, and for a week you wonder if you should want that too. Your uncertainty tends to gather around wishes that you have never had the chance to try on."
        action:
          title: "Apply the secrecy test"
          body: "When you can’t tell whether you want something, imagine having it on the condition that nobody could ever know. If it still appeals, find a way to sample it for an afternoon. If the appeal drains away, you can hand it back."
          goal: { title: "Check whether a wish is really mine", category: mind, perWeek: 1 }
      - id: high
        from: 4
        label: "Clear about who you are"
        meaning: "You have a clear, steady sense of who you are and what suits you."
        motifs: [lighthouse, tree]
        insight:
          title: "‘Lovely, but not for me’"
          body: "You can say that about a coat, a job or a whole way of life, quickly and with no hard feelings. Other people’s opinions of you get checked against your own records before they are accepted. A portrait so firm can lag a little behind the sitter, though."
        action:
          title: "Look for the exception"
          body: "Once a week, recall a moment when you acted out of character or enjoyed something you supposedly don’t. Resist explaining it away. Ask whether it might be early news of a change, and give it a second outing."
          goal: { title: "Notice where I surprised myself", category: growth, perWeek: 1 }

  - key: introspection
    name: "Self-reflection"
    description: "How much time you spend examining your own thoughts and motives."
    direction: neutral
    group: "How you listen inwards"
    bands:
      - id: low
        from: 1
        label: "More doing than analysing"
        meaning: "You are more interested in living your life than in analysing it."
        motifs: [windmill, birds]
        insight:
          title: "It seemed like a good idea"
          body: "Asked why you did something, you may find that this about covers it. Your attention is on the world, and you lose few nights to picking yourself apart. The one drawback is that a repeating pattern can be obvious to your friends well before it is to you."
        action:
          title: "Hold a two-question review"
          body: "On a journey you make every week, ask what you would do again from the last seven days and what you wouldn’t. Stop when you arrive. There’s no need to dig for reasons, since the repeats will show up by themselves."
          goal: { title: "Do a two-question weekly review", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Reflects when prompted"
        meaning: "You look inwards when something calls for it, and otherwise get on with things."
        motifs: [jetty, stepping-stones]
        insight:
          title: "Only lifting the bonnet for smoke"
          body: "A row or a big decision sends you off for a long think, and you generally come back with something useful. When life runs well you leave it alone. As a result, you may know a good deal more about why you go wrong than about why you thrive."
        action:
          title: "Investigate a good day"
          body: "After something goes unusually well, give it the ten minutes of thought that you would have given a failure. What did you do beforehand, and what were you not worrying about? Look for the part that you could arrange again."
          goal: { title: "Work out why something went well", category: mind, perWeek: 1 }
      - id: high
        from: 4
        label: "A keen student of yourself"
        meaning: "You often examine your own motives and reactions, and find them interesting."
        motifs: [heron, lantern]
        insight:
          title: "Every event comes with a commentary"
          body: "You have the conversation, and then the walk home in which you work out why you said that. It has given you real insight, and patience with other people’s contradictions. The same habit can circle without landing, especially late at night and with questions that start with ‘Why am I so…’"
        action:
          title: "Send a theory out to work"
          body: "Turn one of your ideas about yourself into a prediction that this week could prove wrong, such as ‘I’ll enjoy the party more if I arrive early.’ Go and find out. Some things can’t be learned from the armchair, however good the armchair."
          goal: { title: "Test one theory about myself", category: growth, perWeek: 1 }

  - key: emotional-attention
    name: "Attention to feelings"
    description: "How closely you follow your emotions, and how much weight you give them."
    direction: neutral
    group: "How you listen inwards"
    bands:
      - id: low
        from: 1
        label: "Feelings in the background"
        meaning: "You seldom check on your emotions or let them guide you."
        motifs: [cairn, windmill]
        insight:
          title: "Other people tell you first"
          body: "‘You seem stressed’ can come as news. You do what needs doing in whatever mood happens to be present, which makes you steady to have around. Feelings that go unread still have their say, though, perhaps as a job you keep not starting or a person you keep not ringing."
        action:
          title: "Take one reading a day"
          body: "As you finish the day’s main activity, rate your mood from one to five and note what you were doing. Treat it like a meter reading, with no discussion needed. After two weeks, see which activities keep turning up beside the low and high numbers."
          goal: { title: "Take a daily mood reading", category: mind, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Hears the louder feelings"
        meaning: "You attend to your emotions when they are strong, and let mild ones pass."
        motifs: [reeds, birds]
        insight:
          title: "They have to knock twice"
          body: "Real anger or delight gets your attention. The faint reluctance when you agree to something usually doesn’t, until it returns a fortnight later as full-grown resentment. Looking back, you can often find the early flicker, and it would have been easier to deal with then."
        action:
          title: "Catch the first half-second"
          body: "When a name or an invitation appears on your screen, notice whether you lift or sink before any thinking starts. You needn’t obey the reaction. Just count it as one vote when you decide how to reply."
          goal: { title: "Notice my first reaction to a request", category: mind, perWeek: 3 }
      - id: high
        from: 4
        label: "Follows feelings closely"
        meaning: "You keep close track of your emotions and take them seriously."
        motifs: [waterfall, heron]
        insight:
          title: "You notice the first cloud"
          body: "A slight dip at eleven o’clock registers at once, and you want to know what it means. You are unlikely to spend years in the wrong job without realising. But some moods carry no message beyond a poor night or a late lunch, and watching them closely can make them stay."
        action:
          title: "Let a small mood go unexplained"
          body: "When a mild feeling turns up with no obvious cause, nod to it and put your attention on something outside you for an hour. If it’s still there afterwards, or keeps returning, it has earned a proper hearing."
          goal: { title: "Let a passing mood pass", category: mind, perWeek: 3 }

  - key: body-awareness
    name: "Body awareness"
    description: "How readily you pick up signals such as hunger, tension and tiredness."
    direction: neutral
    group: "How you listen inwards"
    bands:
      - id: low
        from: 1
        label: "Body signals arrive late"
        meaning: "Your body’s signals tend to reach you only when they are strong."
        motifs: [jetty, windmill]
        insight:
          title: "Suddenly starving"
          body: "You seem to go from fine to ravenous, or fine to exhausted, with nothing in between. Bruises appear without a story. It lets you work through discomfort that would stop other people, and it means that some of your bad moods turn out to have been thirst."
        action:
          title: "Let a routine do the noticing"
          body: "Tie a quick check to something that happens anyway, like the end of a call. Do I need water, food, the toilet or a stretch? If you can’t tell, have the water and stand up regardless, and see if you feel better."
          goal: { title: "Do a quick body check", category: body, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Body signals heard in the lulls"
        meaning: "You notice your body’s signals when things are quiet, and miss them when you are busy."
        motifs: [reeds, cabin]
        insight:
          title: "It all arrives when you sit down"
          body: "Through a full day your body seems to have no comment. Then you reach the sofa and receive the stiff neck, the sore feet and the tiredness in one delivery. The messages were sent at the time, and were just quieter than whatever else was going on."
        action:
          title: "Learn your earliest sign"
          body: "Most people have one spot that tightens first, often the jaw, the shoulders or the stomach. Find yours, and visit only that spot around midday. If it’s clenched, loosen it and take a two-minute break before carrying on."
          goal: { title: "Check my tension spot at midday", category: body, perWeek: 5 }
      - id: high
        from: 4
        label: "Finely tuned to your body"
        meaning: "You notice small changes in your body early."
        motifs: [heron, swans]
        insight:
          title: "You know a day before the cold"
          body: "You can feel what a second coffee does, and tell one kind of tiredness from another. That lets you adjust early, before small needs become big ones. A sensitive instrument also picks up a lot of harmless noise, since healthy bodies have their twinges too. Anything new, severe or lasting is still one for a doctor."
        action:
          title: "Scan for what feels good"
          body: "Attention to the body tends to go looking for trouble. Once a day, send it in search of comfort: warm hands, an easy breath, the pleasant heaviness after a walk. Stay with the best thing you find for a slow count of twenty."
          goal: { title: "Find one comfortable sensation", category: body, perWeek: 4 }

  - key: self-sufficiency
    name: "Self-sufficiency"
    description: "How much you prefer to rely on yourself for help, decisions and company."
    direction: neutral
    group: "You among other people"
    bands:
      - id: low
        from: 1
        label: "Glad to lean on others"
        meaning: "You like to have other people involved in your problems and plans."
        motifs: [swans, campfire]
        insight:
          title: "A photo from the changing room"
          body: "Decisions feel more real once you’ve run them past somebody, and errands are nicer in twos. Asking comes easily to you, which gives others the pleasure of being needed. When nobody is free, though, something you wanted to do may just not happen."
        action:
          title: "Do it first, tell them after"
          body: "Make one minor decision or outing entirely by yourself, and share it only when it’s done. You still get the conversation. You also find out what you choose when yours is the only opinion available."
          goal: { title: "Do one small thing solo", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Tries alone, then asks"
        meaning: "You like to manage by yourself first, and turn to others when you are stuck."
        motifs: [bridge, path]
        insight:
          title: "The hour before you ask"
          body: "You’re willing to get help once you can show that you have really tried. So there is often a long, grim stretch of struggling, followed by someone solving it in two minutes. How long you hold out may depend less on the problem than on who would see you asking."
        action:
          title: "Set the asking time in advance"
          body: "As you start something tricky, decide how long it deserves from you alone and who you will go to after that. When the time is up, go. Asking then becomes the next step in your own plan."
          goal: { title: "Ask for help at my planned time", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Likes to manage alone"
        meaning: "You prefer to handle things yourself and are content in your own company."
        motifs: [boat, cabin]
        insight:
          title: "‘Why didn’t you say?’"
          body: "Friends learn that you moved house or had the operation some time after the event. You weren’t hiding it, and it simply didn’t occur to you to involve anyone. There’s real freedom in that, although people who love you can feel that they have nothing to give."
        action:
          title: "Ask for something you could do yourself"
          body: "Request a small favour that you don’t strictly need, like a lift, an opinion or a hand with a shelf. Let them do it their way. Being allowed to help is one of the ways in which people come to feel close."
          goal: { title: "Let someone help me", category: social, perWeek: 1 }

  - key: belonging
    name: "Need to belong"
    description: "How much it matters to you to be included and accepted."
    direction: neutral
    group: "You among other people"
    bands:
      - id: low
        from: 1
        label: "Little need to fit in"
        meaning: "Being included or left out makes little difference to how you feel."
        motifs: [heron, boat]
        insight:
          title: "Not invited, not bothered"
          body: "Hearing about a gathering that went ahead without you, your main feeling may be mild relief. You can hold an unpopular view or leave a group with little pain. Since inclusion costs you no thought, it’s easy to forget how closely others read your absences and silences."
        action:
          title: "Send a signal you wouldn’t need"
          body: "When you skip a gathering of people you like, add a line to show that it isn’t them: ‘Not this time, but I’d love to hear how it goes.’ It takes seconds, and keeps the door open for the days when you do fancy it."
          goal: { title: "Let a group know I like them", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "A few circles matter"
        meaning: "Acceptance matters to you from certain people, and much less from the rest."
        motifs: [swans, bridge]
        insight:
          title: "You’d like to have been asked"
          body: "You might not even have wanted to go. Most of the world can take you or leave you, but there are a few circles where a missing invitation smarts for a day or two. Now and then it’s a circle that you don’t especially enjoy being in."
        action:
          title: "Check whose welcome you’re working for"
          body: "Think through the groups you put effort into, and how you feel on the way home from each. Move one evening’s worth of effort from a group where you are still auditioning to one where you already have the part."
          goal: { title: "Give time to people who welcome me", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Thrives on being included"
        meaning: "Feeling accepted and part of things is very important to you."
        motifs: [campfire, birds]
        insight:
          title: "You notice who replied to whom"
          body: "You keep groups alive by remembering birthdays and making sure that nobody is left off the list. The same sensitivity can turn a photo of two friends having lunch into a small verdict on you. Usually the explanation is no more than that they work near each other."
        action:
          title: "Answer the pang with an invitation"
          body: "When you feel left out, think of the dullest reason that would explain it. Then, in place of checking for further signs, suggest a plan to someone you’d like to see. The pang was telling you that you want company, and you can act on that."
          goal: { title: "Be the one who invites", category: social, perWeek: 1 }

  - key: appearance
    name: "Attention to appearance"
    description: "How much thought you give to how you look. It says nothing about how you do look."
    direction: neutral
    group: "You among other people"
    bands:
      - id: low
        from: 1
        label: "Rarely consults the mirror"
        meaning: "How you look takes up very little of your attention."
        motifs: [tree, birds]
        insight:
          title: "Whatever was on top of the pile"
          body: "You can be out of the door in minutes, and may get to evening before learning that your jumper is inside out. That frees a lot of time and worry for other things. Some people do read clothes as a message, and may hear one that you never sent."
        action:
          title: "Dress for how it feels"
          body: "If looks don’t interest you, go by touch and mood. Once this week, choose what you wear on purpose, for its softness, its colour or a memory attached to it, and see whether it makes any difference to the day."
          goal: { title: "Wear something I chose on purpose", category: body, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Spruces up for occasions"
        meaning: "You care how you look in certain company, and forget about it otherwise."
        motifs: [swans, jetty]
        insight:
          title: "Fine until the camera comes out"
          body: "For much of the week you hardly think about it. Then there’s a reunion, a group photo or your own face in the corner of a video call, and you are suddenly watching yourself from outside. You tend to enjoy things a little less from that seat."
        action:
          title: "Have a last look"
          body: "Get ready with as much care as you like, take one final glance and declare the matter closed until you’re home. On calls, hide your own picture. Leave any photos until the next day, when you’ll mostly see who was there."
          goal: { title: "Check the mirror once, then leave it", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Keenly aware of your look"
        meaning: "Your appearance is often on your mind and affects how you feel."
        motifs: [wildflowers, swans]
        insight:
          title: "The right outfit changes the day"
          body: "When you feel that you look right, you walk and talk differently, and getting ready can be a real creative pleasure. On other days one detail follows you about. Nobody else sees you at mirror distance, and most of them are busy wondering about their own hair."
        action:
          title: "Sort the pleasure from the checking"
          body: "For a day, notice which of your appearance habits leave you feeling better and which leave you needing another look. Keep the first kind, and skip one of the second. If the worry keeps you at home or affects your eating, a doctor can help."
          goal: { title: "Skip one mirror check", category: mind, perWeek: 4 }

  - key: reactance
    name: "Resistance to being told"
    description: "How strongly you push back when your freedom to choose feels threatened. Researchers call this reactance."
    direction: neutral
    group: "You among other people"
    bands:
      - id: low
        from: 1
        label: "Relaxed about being told"
        meaning: "Instructions and advice seldom feel like a threat to your freedom."
        motifs: [reeds, bridge]
        insight:
          title: "‘Fair enough’"
          body: "Told to use the other door, you use the other door. Advice gets judged on its merits, however bossily it was delivered, so you are easy to teach and quick to benefit. With no inner alarm at being pushed, you may be some way along before asking whether you wanted to go."
        action:
          title: "Ask what it’s for"
          body: "When an instruction or a sales pitch is about to cost you real time or money, put one friendly question before going along with it: ‘What happens if I don’t?’ Often there is a good answer, and sometimes you’ll find it was optional."
          goal: { title: "Ask why before I go along", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Prefers to be asked"
        meaning: "You accept direction that comes with courtesy or a reason, and bristle when it doesn’t."
        motifs: [bridge, cairn]
        insight:
          title: "It’s all in how they put it"
          body: "‘Would you mind?’ can get an entire weekend’s work out of you, while ‘You need to’ struggles to get a cup moved. You seldom refuse outright. The badly worded request just finds its way to the bottom of the pile, and its sender never learns why."
        action:
          title: "Reword it in your head"
          body: "When an order rubs you up the wrong way, restate it as the most tactful person you know would have put it, and respond to that version. If you would still say no, your objection is to the task, and is worth saying aloud."
          goal: { title: "Overlook the tone of a bossy request", category: social, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Digs in when pushed"
        meaning: "Pressure to do something makes you want to do the opposite."
        motifs: [lighthouse, waterfall]
        insight:
          title: "You were about to, until they said"
          body: "One reminder can kill a perfectly good intention. You’re hard to bully or sell to, and you spot a pointless rule at fifty paces. It can even happen with your own to-do list. Yet always doing the opposite hands other people just as much say as always obeying would."
        action:
          title: "Take them out of the picture"
          body: "This one is entirely up to you. When you feel your heels go in, ask what you would have chosen if nobody had said a word, and do that, even if it happens to be what they wanted."
          goal: { title: "Choose as if nobody had told me", category: mind, perWeek: 2 }

items:
  - { scale: self-efficacy, text: "Give me a task I have never done, and I expect to get the hang of it." }
  - { scale: introspection, text: "After a conversation, I wonder what my part in it says about me." }
  - { scale: belonging, text: "Being saved a seat means a great deal to me." }
  - { scale: self-esteem, text: "I am someone I would be glad to have as a friend." }
  - { scale: body-awareness, text: "I notice the first signs of tiredness well before I am worn out." }
  - { scale: reactance, text: "Being told to do something puts me off it, even if I had meant to." }
  - { scale: control, text: "How next year goes depends a great deal on what I choose to do." }
  - { scale: clarity, text: "I can quickly tell whether a job, place or pastime would suit me." }
  - { scale: appearance, text: "I will change clothes more than once to get a look right." }
  - { scale: growth-beliefs, text: "With enough practice, I could get good at things I am poor at now." }
  - { scale: emotional-attention, text: "I check in on my mood several times a day." }
  - { scale: self-sufficiency, text: "My first instinct with a problem is to sort it out alone." }

  - { scale: clarity, text: "My idea of who I am shifts with whoever I have been spending time with.", reverse: true }
  - { scale: growth-beliefs, text: "My weak spots are built in, and I will always have them.", reverse: true }
  - { scale: appearance, text: "Feeling that I look wrong can spoil an occasion for me." }
  - { scale: self-efficacy, text: "Handed a thick instruction booklet, I look round for someone more capable.", reverse: true }
  - { scale: emotional-attention, text: "I treat my feelings as useful information." }
  - { scale: reactance, text: "A pushy recommendation can put me off a film I might have liked." }
  - { scale: self-esteem, text: "Deep down, I suspect that I matter less than other people.", reverse: true }
  - { scale: introspection, text: "On walks or journeys, my thoughts often turn to what makes me tick." }
  - { scale: self-sufficiency, text: "I like to run even small decisions past somebody.", reverse: true }
  - { scale: body-awareness, text: "I can tell real hunger from just fancying a snack." }
  - { scale: control, text: "My life mostly gets decided over my head.", reverse: true }
  - { scale: belonging, text: "I need to feel like one of the gang to be really happy somewhere." }

  - { scale: self-esteem, text: "When someone says they like me, I find it easy to believe." }
  - { scale: body-awareness, text: "I can go for hours without realising that I am thirsty.", reverse: true }
  - { scale: self-sufficiency, text: "I happily go to places by myself when I want to see them." }
  - { scale: control, text: "When I am unhappy with a situation, there is usually something I can change." }
  - { scale: introspection, text: "Picking over my own motives bores me.", reverse: true }
  - { scale: appearance, text: "In a group photo, I study how I came out before anything else." }
  - { scale: growth-beliefs, text: "If I set out to become more patient or more daring, I could." }
  - { scale: belonging, text: "I could drop out of every group I am in and hardly miss them.", reverse: true }
  - { scale: clarity, text: "I could describe myself in a few sentences that would still fit next year." }
  - { scale: reactance, text: "I can take an order without feeling any urge to push back.", reverse: true }
  - { scale: self-efficacy, text: "If I were stranded in a strange town, I would trust myself to sort it out." }
  - { scale: emotional-attention, text: "I can get through a whole day without considering how I feel.", reverse: true }

  - { scale: reactance, text: "A ‘Keep off’ sign makes me want to step on the grass." }
  - { scale: control, text: "Things turn out much the same for me whether I make an effort or not.", reverse: true }
  - { scale: emotional-attention, text: "When my mood changes even slightly, I pay attention." }
  - { scale: appearance, text: "Once I am dressed, I forget all about my appearance.", reverse: true }
  - { scale: introspection, text: "I look for patterns in the way I have behaved over the years." }
  - { scale: self-efficacy, text: "The first snag in a job makes me doubt that I can do it.", reverse: true }
  - { scale: belonging, text: "I keep an eye out for signs that people still want me around." }
  - { scale: clarity, text: "I struggle to tell my own wishes from what others want for me.", reverse: true }
  - { scale: body-awareness, text: "I shift position at the first hint of stiffness." }
  - { scale: growth-beliefs, text: "If I am bad at something at first, I take it that I lack the gift.", reverse: true }
  - { scale: self-sufficiency, text: "I want someone beside me when I tackle anything new.", reverse: true }
  - { scale: self-esteem, text: "I deserve good things as much as anybody does." }
