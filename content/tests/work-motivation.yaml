id: work-motivation
version: 1
revision: 1
title: "Work motivation"
area: career
access: premium
icon: battery-charging
minutes: 5
scoring: mean
lead: standout
purpose: "What keeps you working, how engaged you feel, and whether your job gives your motivation what it needs."
audience: "Anyone in paid work, whether employed or self-employed."
instructions: "Think of your main job as it has been over the last few months. Most people work for several reasons at once, and none of them is a wrong answer. If you work alone, count clients and others in your trade as the people you work with."
recallPeriod: "last few months"
prompt: "Thinking of your work, how far do you agree?"
answers:
  scale: likert7
  labels: ["Strongly disagree", "Disagree", "Slightly disagree", "In between", "Slightly agree", "Agree", "Strongly agree"]

evidence:
  level: research-based
  model: "Self-determination and engagement · Gagné, 2015; Schaufeli, 2006"
  measures: "Six kinds of motivation, from seeing no point to enjoying the work itself; three sides of engagement; and how well your job meets three psychological needs."
  origin: "We wrote these questions ourselves, following self-determination theory and a widely studied model of work engagement."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "These scores reflect your job as much as you, and could be quite different in another one."
    - "They do not measure how hard or how well you work."
    - "Low mood, illness and strain outside work can all lower motivation. If little interests you anywhere, consider talking to a doctor."
  sources:
    - citation: "Gagné and others (2015). The Multidimensional Work Motivation Scale: validation evidence in seven languages and nine countries. European Journal of Work and Organizational Psychology, 24, 178–196."
      url: "https://doi.org/10.1080/1359432X.2013.877892"
    - citation: "Schaufeli, Bakker & Salanova (2006). The measurement of work engagement with a short questionnaire: a cross-national study. Educational and Psychological Measurement, 66, 701–716."
      url: "https://doi.org/10.1177/0013164405282471"
    - citation: "Van den Broeck and others (2010). Capturing autonomy, competence, and relatedness at work: construction and initial validation of the Work-related Basic Need Satisfaction scale. Journal of Occupational and Organizational Psychology, 83, 981–1002."
      url: "https://doi.org/10.1348/096317909X481382"

scales:
  - key: enjoyment
    name: "Enjoying the work"
    group: "Why you work"
    description: "How far the tasks themselves are your reward. Researchers call this intrinsic motivation."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little fun in the tasks"
        meaning: "The work itself gives you little pleasure at the moment."
        motifs: [stepping-stones, wildflowers]
        insight:
          title: "Every task needs a push"
          body: "When nothing in the day draws you in, each job has to be started by willpower, and even light work can be tiring. Plenty of good lives include a dull job. It is still worth asking whether this one always was, or whether you have outgrown it."
        action:
          title: "Add a rule of your own"
          body: "Take a routine task and give it a private challenge: do it in fewer steps, find the neatest possible wording or learn one thing about each customer. A small game will not transform the job, but it may remind you which kinds of difficulty you enjoy."
          goal: { title: "Make a game of one routine task", category: career, perWeek: 2 }
      - id: middle
        from: 3.5
        label: "Enjoys parts of the job"
        meaning: "Some of your tasks are a pleasure, and others are simply work."
        motifs: [wildflowers, windmill]
        insight:
          title: "There are currants in the bun"
          body: "Somewhere in your week are tasks that you never have to put on a list, because you get to them anyway. They probably have something in common, like a puzzle, a person or a visible result. A colleague may dread the very ones that you look forward to."
        action:
          title: "Trade towards your favourites"
          body: "Tell someone you work with which part of the job you would happily do more of, and ask for theirs. Look for a swap. If you work alone, mention that favourite part to clients, since people tend to send you whatever you are known to like."
          goal: { title: "Seek out a task I enjoy", category: career, perWeek: 1 }
      - id: high
        from: 5.5
        label: "Works for the joy of it"
        meaning: "You find your tasks interesting and enjoyable in their own right."
        motifs: [waterfall, wildflowers]
        insight:
          title: "Slightly amazed that this is a job"
          body: "You read about your subject when nobody requires it, and a knotty task can brighten your morning. This kind of fuel tends to renew itself. It can also make money awkward to discuss, since it feels odd to charge properly for something you like so much."
        action:
          title: "Keep a patch for play"
          body: "Enjoyment can get buried as targets and responsibilities pile on top of it. Reserve half an hour to explore some corner of your work with no result promised to anyone. Follow whatever is interesting, the way you did when you first started."
          goal: { title: "Explore a work interest for fun", category: growth, perWeek: 1 }

  - key: values
    name: "Believing in the work"
    group: "Why you work"
    description: "How far you work because the results matter to you. Researchers call this identified motivation."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Work and values sit apart"
        meaning: "Your job has little connection with the things you care most about."
        motifs: [boat, lantern]
        insight:
          title: "Somebody else’s goals"
          body: "The targets make sense for the business, and still stir nothing in you. Tedious days are harder for it, because there is no ‘at least it is for something’ to lean on. Your sense of purpose may be alive and well, and living elsewhere."
        action:
          title: "Bring one value to work"
          body: "Choose a quality that you care about anywhere, such as kindness, craft or honesty, and find one moment in the day to act on it. The aims of the job may be out of your hands, while the manner of doing it can still be yours."
          goal: { title: "Act on one of my values at work", category: growth, perWeek: 2 }
      - id: middle
        from: 3.8
        label: "Believes in some of the work"
        meaning: "Part of your job serves things you value, and part feels removed from them."
        motifs: [path, bridge]
        insight:
          title: "The real work and the rest"
          body: "You may privately divide your job in two: what you came to do, and what has grown up around it. A week feels good or bad largely according to the proportions. Some of the surrounding chores do serve the real work, by a route that nobody has pointed out."
        action:
          title: "Shift the proportions a little"
          body: "Estimate how many hours last week went on the part of the job that you believe in. This week, try for one more. You might offer to take an extra case of that kind, or trim a routine report to make the room."
          goal: { title: "Add an hour of work I believe in", category: career, perWeek: 1 }
      - id: high
        from: 5.8
        label: "Works from conviction"
        meaning: "You put in effort because you believe in what the work achieves."
        motifs: [lighthouse, path]
        insight:
          title: "Even the boring parts count"
          body: "A dreary afternoon is bearable because you know what depends on it. Conviction keeps going when enjoyment takes a day off. Its drawback is that everything seems too important to refuse, and going home on time can feel like letting the cause down."
        action:
          title: "Plan to be here in ten years"
          body: "Look at your week and ask whether you could keep this pace for a decade. Find the request that does least for what you believe in, and decline it. Work that matters needs people who last, so count that refusal as part of your service."
          goal: { title: "Decline one low-value request", category: career, perWeek: 1 }

  - key: inner-pressure
    name: "Inner pressure"
    group: "Why you work"
    description: "How far you work to keep guilt and self-doubt away. Researchers call this introjected motivation."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Nothing to prove at work"
        meaning: "Your sense of worth depends little on how your work goes."
        motifs: [tree, jetty]
        insight:
          title: "A bad day is only a bad day"
          body: "You can get little done, shrug and enjoy your dinner. Because a mistake is no verdict on you, it is easier to admit one and to try things that might flop. Colleagues who run on guilt may find your calm either mysterious or very reassuring."
        action:
          title: "Mention a flop out loud"
          body: "Tell someone, perhaps a newer colleague, about something you got wrong recently, in the same tone you would use for the weather. It costs you little. For a person who believes that errors are shameful, hearing it can be a considerable relief."
          goal: { title: "Talk lightly about a mistake of mine", category: social, perWeek: 1 }
      - id: middle
        from: 3.5
        label: "Nudged by guilt at times"
        meaning: "Guilt or a need to prove yourself drives some of your effort."
        motifs: [reeds, stepping-stones]
        insight:
          title: "The evening top-up"
          body: "After a productive day you rest easily. After a scattered one, you may find yourself sending a few late messages that could perfectly well wait. They do little for the job. Their real purpose is to let you feel that you have been good."
        action:
          title: "Ask who the extra is for"
          body: "When you are about to do a bit more, pause and check whether anyone will be better off for having it tonight. If someone will, go ahead. If it would only quieten your conscience, put it first on tomorrow’s list and leave it there."
          goal: { title: "Leave a guilt-driven task for tomorrow", category: mind, perWeek: 2 }
      - id: high
        from: 5.25
        label: "Driven to prove yourself"
        meaning: "Much of your effort goes into feeling good enough, and resting can be hard."
        motifs: [cabin, lantern]
        insight:
          title: "The proof expires overnight"
          body: "A success brings relief more than joy, and by morning you have to earn your place again. Others may see only an admirable worker. Many people learn early that they are valued for achieving, and it is a lesson that can be gently unlearnt without losing your standards."
        action:
          title: "Be somewhere you are not marked"
          body: "Spend an hour with a person, an animal or a pastime that has no interest in your output. Guilt will probably come along and tug at your sleeve. Let it, and stay anyway. It tends to tire a little sooner each time you do."
          goal: { title: "Spend an hour achieving nothing", category: mind, perWeek: 2 }

  - key: approval
    name: "Others’ approval"
    group: "Why you work"
    description: "How far you work to please people or avoid their criticism. Researchers call this external social motivation."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Needs little applause"
        meaning: "What others think has little effect on how hard you work."
        motifs: [heron, boat]
        insight:
          title: "An audience changes nothing"
          body: "You work in much the same way whether the boss is in the room or on holiday. Awards and stern looks both tend to bounce off. That independence is steadying, although it can mean that useful information about how your work is landing bounces off too."
        action:
          title: "Treat opinions as readings"
          body: "Ask someone who uses your work what one change would make it more useful to them. You are seeking a measurement here, with no need for a pat on the head. Being so little swayed by approval makes you well placed to hear the answer."
          goal: { title: "Ask how my work could be more useful", category: career, perWeek: 1 }
      - id: middle
        from: 3.3
        label: "Spurred by a kind word"
        meaning: "Other people’s reactions add to your motivation without ruling it."
        motifs: [campfire, bridge]
        insight:
          title: "A thank-you lasts about a fortnight"
          body: "You do not need constant praise, and can run for a good while on your own reasons. After a long silence, though, you may notice that the extra touches have stopped. It can feel like losing interest when you have really just gone unacknowledged."
        action:
          title: "Find out what happened next"
          body: "Go back to someone you did a piece of work for and ask how it turned out. Satisfied people seldom think to report back, so there may be good news lying uncollected. If there was a snag, they will be impressed that you asked."
          goal: { title: "Ask how a piece of work turned out", category: career, perWeek: 1 }
      - id: high
        from: 5.3
        label: "Works to do people proud"
        meaning: "Pleasing people, and not disappointing them, is a strong motive for you."
        motifs: [swans, campfire]
        insight:
          title: "Someone is reading over your shoulder"
          body: "Even when working alone, you may picture a particular person’s reaction. It makes you responsive and good at sensing what is wanted. It also lets the most easily displeased people set your priorities, while quiet, important jobs with no audience drift to the bottom."
        action:
          title: "Get your own verdict in first"
          body: "Before you hand something over, decide what you think of it and note one thing you did well. Then hear what others say. Their view can sit beside yours as a second opinion, and if they say nothing at all, the work has still been seen."
          goal: { title: "Judge my work before others do", category: mind, perWeek: 2 }

  - key: pay
    name: "Pay and security"
    group: "Why you work"
    description: "How far money and keeping your livelihood drive your effort. Researchers call this external material motivation."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Little moved by pay"
        meaning: "Money has little to do with how much effort you give."
        motifs: [birds, wildflowers]
        insight:
          title: "A bonus would not speed you up"
          body: "You need an income like anyone else, but it is seldom on your mind as you work. That leaves you free to choose tasks for other reasons. It also makes it easy for your pay to fall behind, since those who never raise the subject tend to be left until last."
        action:
          title: "Look up your going rate"
          body: "Spend a few minutes with current adverts or a pay survey for work like yours, and keep a note of the figures. You do not have to become a person who cares about money. Being paid fairly just helps you afford to go on not caring."
          goal: { title: "Check the pay for one job like mine", category: career, perWeek: 1 }
      - id: middle
        from: 3.3
        label: "Pay is part of the picture"
        meaning: "Money and security matter to your effort without being the whole of it."
        motifs: [bridge, windmill]
        insight:
          title: "Noticed mainly when it is wrong"
          body: "While your pay seems fair, you can go weeks without thinking of it. Learn that someone gets more for the same work, and suddenly it is hard to think of anything else. A rise pleases you, and then quite quickly becomes the normal amount."
        action:
          title: "Work out your exchange rate"
          body: "Put a pair of choices to yourself: a tenth more pay or a free afternoon, a bonus or a shorter journey. Try a new pair each week and keep your answers. When a real offer comes, you will know what the money has to outweigh."
          goal: { title: "Weigh more pay against what it costs me", category: career, perWeek: 1 }
      - id: high
        from: 5.3
        label: "Works for a solid living"
        meaning: "Earning, and keeping your income safe, is a strong motive for you."
        motifs: [cairn, cabin]
        insight:
          title: "You know what the deal is"
          body: "Talk of passion may make you smile, since there is rent to pay and perhaps people counting on you. Providing is an honourable reason to work. Because the reward arrives only on payday, though, the days in between can feel long unless something else is in them."
        action:
          title: "Name what this week bought"
          body: "As you finish for the week, translate your earnings into something you care about: a warm home, a child’s shoes, a slice of a trip. A figure in an account soon stops registering. The thing it stands for is much better company on a slow afternoon."
          goal: { title: "Name what my work paid for", category: mind, perWeek: 1 }

  - key: lost-purpose
    name: "Losing the point"
    group: "Why you work"
    description: "How far you feel that there is no good reason to make an effort. Researchers call this amotivation."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Sees a reason to try"
        meaning: "You generally feel that your effort at work leads somewhere."
        motifs: [path, windmill]
        insight:
          title: "The pedals are joined to the wheels"
          body: "When you try harder, something happens: a better result, a grateful person, money in the bank. You may not love every day, but you rarely wonder why you are there. It is such a basic thing that most people only notice it once it has gone."
        action:
          title: "Show someone that theirs counted"
          body: "Some people’s work vanishes into yours without their ever hearing of it again. Tell one of them what became of the thing they prepared, cleaned or delivered. Knowing that it was used can be worth more than being told that it was good."
          goal: { title: "Tell someone what their work led to", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Sometimes doubts the point"
        meaning: "There are times when effort at work seems to make no difference."
        motifs: [reeds, stepping-stones]
        insight:
          title: "The report that nobody opened"
          body: "A project is shelved, or careful work gets the same response as careless work, and for a while you wonder why you bother. Then something goes right and the question fades. These dips usually have a specific cause, though the mood can spread over everything."
        action:
          title: "Locate the dead spots"
          body: "Go through last week’s tasks and mark those where your effort visibly changed the outcome. Give these your best hours in the week to come. For the others, do what is needed, and ask somebody whether they are still needed at all."
          goal: { title: "Note where my effort made a difference", category: career, perWeek: 1 }
      - id: high
        from: 4.6
        label: "Searching for a reason to try"
        meaning: "At present it is hard for you to see what your effort at work is for."
        motifs: [lantern, jetty]
        insight:
          title: "Few people start out this way"
          body: "Losing the point usually follows a long spell in which trying made no difference. Easing off was a reasonable response, and says little about how you would be somewhere else. If the flatness has spread to friends, food and weekends too, it is worth telling a doctor."
        action:
          title: "Open one small window"
          body: "You need no grand plan, and this is no time to force a leap. Spend fifteen minutes on something that points outward: a chat with a former colleague, a look at a course, one line added to your CV. The aim is only to feel an effort lead somewhere again."
          goal: { title: "Explore other work for fifteen minutes", category: career, perWeek: 1 }

  - key: engagement
    name: "Work engagement"
    group: "How engaged you feel"
    description: "Your energy, commitment and absorption at work, taken together."
    direction: higher-better
    parts: [energy, commitment, absorption]
    bands:
      - id: low
        from: 1
        label: "Switched off at work for now"
        meaning: "Your job is drawing out little of your energy or attention just now."
        motifs: [jetty, lantern]
        insight:
          title: "The livelier you is elsewhere"
          body: "People who know you only at work might be surprised to see you on a good Saturday. Feeling switched off can come from being worn out or from being underused, and the two look alike from outside. They need nearly opposite remedies, so it helps to know which is yours."
        action:
          title: "Test for tired or bored"
          body: "On one day, go gently and take every break. On another, take on something new and slightly difficult. See which leaves you feeling more like yourself, and repeat that one. Your scores for what your job gives you may hold a further clue."
          goal: { title: "Try a gentler or a bolder workday", category: career, perWeek: 2 }
      - id: middle
        from: 3.5
        label: "Engaged in spells"
        meaning: "Work has your full involvement at some times and much less at others."
        motifs: [reeds, windmill]
        insight:
          title: "Same job, different Tuesdays"
          body: "One day you are full of it, and a week later you are rearranging your pens. Nobody is gripped all the time. Your good days show that the job can reach you, and they probably owe more to circumstances you could repeat than to the mood you woke in."
        action:
          title: "Take the recipe from a good day"
          body: "When a day has gone well, note how it began, who you dealt with and what you moved forward. Choose the ingredient that is most within your control and build it into a day that looks unpromising."
          goal: { title: "Reuse something from a good workday", category: career, perWeek: 2 }
      - id: high
        from: 5.4
        label: "Wholehearted at work"
        meaning: "You bring energy, commitment and close attention to your job."
        motifs: [waterfall, balloon]
        insight:
          title: "All of you turns up"
          body: "You come home with things to tell, and your tiredness is often the satisfying kind. Keenness like this tends to attract more work, because you are such a pleasure to give it to. A job can crowd out the rest of life without ever feeling like a burden."
        action:
          title: "Take the same spark home"
          body: "Choose a person or a pursuit outside work and give it what your job gets: a bit of planning, an hour when you are fresh and no glancing at messages. Switching off fully is also one of the best ways to keep enjoying the job."
          goal: { title: "Give a fresh hour to life outside work", category: social, perWeek: 2 }

  - key: energy
    name: "Energy for work"
    description: "How much liveliness and stamina you feel on the job. Researchers call this vigour."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Low on get-up-and-go"
        meaning: "You often feel sluggish at work and find it hard to get moving."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Driving with the handbrake on"
          body: "You circle a task, make a drink and circle it again. From inside this can feel like a flaw of character, yet energy depends heavily on sleep, health and what else life is asking of you. If rest does not shift it, a check-up is a sensible step."
        action:
          title: "Begin with something tiny"
          body: "Before you stop work, lay out an easy five-minute job for the next day. Get a little daylight on the way in if you can, then do that job before opening any messages. Movement often has to come first, with the energy following behind."
          goal: { title: "Open the day with a five-minute job", category: career, perWeek: 4 }
      - id: middle
        from: 3.5
        label: "Enough zip for most days"
        meaning: "You have fair energy for work, with noticeable dips."
        motifs: [windmill, reeds]
        insight:
          title: "The day has a sag in it"
          body: "You get going well enough, and then comes an hour when everything is uphill. It probably falls at much the same time each day. Pushing through tends to produce work that you have to redo, along with an unfair opinion of yourself."
        action:
          title: "Meet the slump on your feet"
          body: "Just before your usual dip, change what your body is doing. Walk briskly for five minutes if you have been sitting, or stretch and then rest your legs if you have been standing. Follow it with a task that involves people or your hands."
          goal: { title: "Take a movement break before my dip", category: body, perWeek: 4 }
      - id: high
        from: 5.5
        label: "Full of go at work"
        meaning: "You start readily and keep your energy through the working day."
        motifs: [waterfall, birds]
        insight:
          title: "Work winds you up, in the good sense"
          body: "Finishing one thing gives you the appetite for another, and a busy day can leave you livelier than an idle one. Others often borrow momentum from you. Since you seldom feel the need to stop, you may be late to notice hunger, stiffness or a flagging companion."
        action:
          title: "Aim it at the job everyone avoids"
          body: "Plentiful energy is easily spent on clearing small things simply because they are there. Once a week, point your strongest hour at something heavy that has been sitting for months. When the hour is up, stop for water and food, wanted or not."
          goal: { title: "Tackle a long-avoided job", category: career, perWeek: 1 }

  - key: commitment
    name: "Commitment to work"
    description: "How much you identify with your work and want it to succeed. Researchers call this dedication."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Just a job for now"
        meaning: "You feel little personal attachment to your current work."
        motifs: [boat, path]
        insight:
          title: "You change the subject at parties"
          body: "Asked what you do, you give the short answer and move on, since it says so little about you. That can be a perfectly good arrangement if the job funds a life you like. It hurts more if you once hoped that work would be something to get excited about."
        action:
          title: "Decide what you will take with you"
          body: "Think of one thing this job could give you that would outlast it, such as a skill, a certificate or a person who would recommend you. Put a little time into that each week. You can be committed to your own next chapter from here."
          goal: { title: "Build something I can take with me", category: career, perWeek: 1 }
      - id: middle
        from: 3.6
        label: "Fond of the job, with limits"
        meaning: "You care about your work while being able to picture doing something else."
        motifs: [bridge, jetty]
        insight:
          title: "Loyal, and still reading the adverts"
          body: "You would defend your line of work to an outsider and grumble about it to a friend, perhaps on the same evening. This lets you see it clearly. The only hazard of a job that is quite good is that years can pass without your ever really choosing it."
        action:
          title: "Reapply in your head"
          body: "At the end of the week, ask whether you would apply for this job knowing what you now know, and give one reason. A single answer means little. After a couple of months, the run of them will tell you whether to dig in or look about."
          goal: { title: "Ask if I would choose this job again", category: career, perWeek: 1 }
      - id: high
        from: 5.6
        label: "Devoted to your work"
        meaning: "Your work feels like part of who you are, and its success matters to you."
        motifs: [tree, lighthouse]
        insight:
          title: "You take it personally, gladly"
          body: "Good news for the work is good news for you, and a stranger’s polite question may get a twenty-minute answer. Such attachment makes for a rich working life. It also means that a cancelled project or a reorganisation can feel like a real loss, and deserves to be treated as one."
        action:
          title: "Belong to the craft as well"
          body: "Put down a root outside your present post by joining a professional group, following others in the field or encouraging someone who is entering it. Your devotion then has a home that no single employer or client can take away."
          goal: { title: "Connect with my wider profession", category: career, perWeek: 1 }

  - key: absorption
    name: "Absorption in work"
    description: "How fully your tasks take up your attention while you do them."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "One eye on the clock"
        meaning: "Your work seldom holds your whole attention."
        motifs: [birds, stepping-stones]
        insight:
          title: "Surely it is later than that"
          body: "You check the time and find that eleven minutes have passed. Attention tends to settle when a task is a little challenging, has a clear end and is left in peace. If your work is too easy, too vague or forever interrupted, a wandering mind is only to be expected."
        action:
          title: "Build a fifteen-minute tunnel"
          body: "Choose a piece of work and set a target that you could only just reach in a quarter of an hour. Cover the clock, move your phone and let a timer do the watching. One short stretch of real involvement can change the feel of a whole morning."
          goal: { title: "Work for fifteen unbroken minutes", category: career, perWeek: 3 }
      - id: middle
        from: 3.5
        label: "Absorbed now and then"
        meaning: "You can sink into your work when the task and the conditions allow."
        motifs: [jetty, heron]
        insight:
          title: "Some tasks have a hook"
          body: "One job holds you for an hour, and the next has you wandering off to refill a full glass. The shape of the day plays a part too. With a meeting due in twenty minutes, it hardly seems worth going deep, so even a good task gets only your surface."
        action:
          title: "Join two gaps together"
          body: "Look for a small commitment that splits a free stretch in half, and move it to one end. Use the longer space for a single task. Expect the first ten minutes to be fidgety, and stay put until they have passed."
          goal: { title: "Clear one long stretch for one task", category: career, perWeek: 2 }
      - id: high
        from: 5.5
        label: "Happily lost in the task"
        meaning: "You often become so involved in your work that everything else fades."
        motifs: [heron, waterfall]
        insight:
          title: "When did it get dark?"
          body: "You look up and the light has changed. These stretches are probably when you do your best work, and among the most contented hours of your week. Being pulled out of one can feel like being woken, which may explain the look you give to people who try."
        action:
          title: "Come up slowly"
          body: "Set an alarm for ten minutes before you really have to stop. Use the time to note where you have got to, stand, and remember who you are about to see. You will arrive at the next thing with your mind as well as your body."
          goal: { title: "Take ten minutes to surface from work", category: mind, perWeek: 3 }

  - key: autonomy
    name: "Room to be yourself"
    group: "What your job gives you"
    description: "How far your work lets you act on your own judgement. Researchers call this the need for autonomy."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Working to another’s script"
        meaning: "Your job leaves little room for your own judgement or manner."
        motifs: [birds, reeds]
        insight:
          title: "Your judgement waits outside"
          body: "There is a better way in plain sight and you have to use the approved one, perhaps in words you would never choose. After enough of that, people stop having ideas at work and may conclude that they have none. Yours are likely to return wherever they are wanted."
        action:
          title: "Ask for the why, then offer a how"
          body: "Choose a requirement that grates, and ask what it is meant to achieve. A good reason makes a rule easier to live with. It also lets you suggest another route to the same end, which tends to be better received than a plain objection."
          goal: { title: "Ask the reason behind one requirement", category: career, perWeek: 1 }
      - id: middle
        from: 3.6
        label: "Some room for your own way"
        meaning: "You can use your own judgement in parts of your work."
        motifs: [path, reeds]
        insight:
          title: "Some tasks have your handwriting"
          body: "There are jobs that you think of as yours and others that you merely carry out. The first kind probably get done sooner and better, even when they are harder. Often the only difference is whether you were there when the approach was decided."
        action:
          title: "Arrive one step earlier"
          body: "Think of a task that usually reaches you fully specified, and ask to join the conversation in which it takes shape. Bring one suggestion. Even if little changes, work that you had a hand in planning feels different to do."
          goal: { title: "Help shape a task before it is set", category: career, perWeek: 1 }
      - id: high
        from: 5.6
        label: "Free to work as yourself"
        meaning: "You can act on your own judgement and stand behind what you do."
        motifs: [boat, birds]
        insight:
          title: "No costume required"
          body: "You sound much the same at work as you do elsewhere, and when you explain a decision you can honestly say ‘because I thought it best’. It is easy to stop noticing this. People often find out what it was worth only after trading it for a grander post."
        action:
          title: "Pass the latitude on"
          body: "When you next ask someone to do something, describe the result you need and why, and leave the method to them. Hold your tongue if they go about it differently. You know from your own days what that kind of trust does for a person."
          goal: { title: "Leave the method to someone else", category: social, perWeek: 1 }

  - key: competence
    name: "Feeling capable"
    group: "What your job gives you"
    description: "How far your work lets you feel skilled and improving. Researchers call this the need for competence."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Short of wins at work"
        meaning: "Your job seldom gives you the feeling of being good at something."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Only the misses make a sound"
          body: "In some jobs, whatever goes right disappears and whatever goes wrong comes back with a note. Add thin training, or tasks that never call on your strengths, and anyone would doubt themselves. This score is about how capable the job lets you feel, which may be far below how capable you are."
        action:
          title: "Get one thing thoroughly under your belt"
          body: "Choose a narrow task that comes up often, and ask to see a really good example of it. Practise that alone until you can feel the improvement. One patch of firm ground gives you somewhere to stand while you take on the next."
          goal: { title: "Practise one narrow work skill", category: growth, perWeek: 3 }
      - id: middle
        from: 4
        label: "Capable on most fronts"
        meaning: "You feel effective in much of your work, though not always stretched or sure."
        motifs: [cairn, path]
        insight:
          title: "Progress has gone quiet"
          body: "In the first months of a job you can feel yourself improving weekly. Later, what you have mastered stops feeling like skill at all, and your attention goes to the few things that still make you hesitate. You may be underrating everything that has become easy."
        action:
          title: "Take on a slightly bigger one"
          body: "Look for a task that you think you could probably manage but have never tried. Tell someone that it is a first for you, and ask them for a comment afterwards. Work at that level is where the feeling of getting better comes back."
          goal: { title: "Try a task just beyond my usual", category: growth, perWeek: 1 }
      - id: high
        from: 5.8
        label: "In your stride at work"
        meaning: "Your job uses your skills and lets you see them growing."
        motifs: [windmill, tree]
        insight:
          title: "You have seen this one before"
          body: "A problem that would once have ruined your morning now gets a nod of recognition. Using a skill well is a pleasure in itself, and your job supplies it regularly. Much of what you know has probably sunk so deep that you would struggle to say how you do it."
        action:
          title: "Put a knack into words"
          body: "After you have handled something tricky, replay it slowly and ask what you noticed that a beginner would have missed. Tell it to someone who is learning. Spelling out your instincts sharpens them, and sometimes shows you where the next improvement lies."
          goal: { title: "Explain one of my knacks to someone", category: growth, perWeek: 1 }

  - key: relatedness
    name: "Connection at work"
    group: "What your job gives you"
    description: "How far you feel known and cared about by the people you work with. Researchers call this the need for relatedness."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Few close ties at work"
        meaning: "You have few real connections with the people you work with."
        motifs: [lantern, bridge]
        insight:
          title: "Talking all day, and hardly met"
          body: "It is possible to exchange fifty messages without anyone learning a thing about you. Remote work, odd shifts or just being unlike the others can all bring this about. It removes one of the ordinary reasons for turning up, which is that somebody would be glad to see you."
        action:
          title: "Give a slightly longer answer"
          body: "When someone you like the look of asks how you are, add one real detail: the thing you cooked, the match you lost. It gives them something to ask about next time. If work offers nobody suitable, try a shared workspace or a local group for your trade."
          goal: { title: "Share one real detail about myself", category: social, perWeek: 2 }
      - id: middle
        from: 3.6
        label: "On friendly terms at work"
        meaning: "You get on with people at work, mostly without being close."
        motifs: [bridge, birds]
        insight:
          title: "Pleasant, as far as the car park"
          body: "You know who has a dog and who is moving house, and the days go by agreeably. Whether you would stay in touch after leaving is less certain. That may be just as you like it, until a hard week makes you wish for someone who would get the unedited version."
        action:
          title: "Do a job as a pair"
          body: "Closeness at work tends to grow out of shared tasks more than social events. Ask someone you get on with to tackle a piece of work together, even if you could manage alone. The better conversations usually start while you are both looking at something else."
          goal: { title: "Pair up with someone on a task", category: social, perWeek: 1 }
      - id: high
        from: 5.6
        label: "Among friends at work"
        meaning: "You feel known, liked and cared about by people you work with."
        motifs: [campfire, swans]
        insight:
          title: "You save things up to tell them"
          body: "Something funny happens at the weekend and you already know who at work will enjoy it. On days when the tasks are thin, the people are reason enough. Bonds like these can also keep you in a job you have outgrown, so it helps to know that they can travel."
        action:
          title: "Take a friendship off the premises"
          body: "Meet or message a work friend about something that has nothing to do with the job, and see how long you can both stay off the subject. A friendship with a second topic has a much better chance of surviving when one of you moves on."
          goal: { title: "Talk life with a work friend", category: social, perWeek: 1 }

items:
  - { scale: enjoyment, text: "Some of my tasks are things I would happily do in my free time." }
  - { scale: pay, text: "The thought of what I will earn is what gets me through a hard day." }
  - { scale: competence, text: "Most weeks, I get to do something I know I am good at." }
  - { scale: inner-pressure, text: "I only feel allowed to rest after a productive day." }
  - { scale: energy, text: "I get going quickly when my working day starts." }
  - { scale: values, text: "Even my dull tasks serve something I believe in." }
  - { scale: relatedness, text: "Someone I work with would notice if I was having a hard time." }
  - { scale: approval, text: "I try harder when I know someone will see the result." }
  - { scale: absorption, text: "My mind stays on the job without my having to make it." }
  - { scale: lost-purpose, text: "Trying hard and barely trying seem to come to the same thing in my job." }
  - { scale: autonomy, text: "My work leaves room for my own judgement." }
  - { scale: commitment, text: "I light up when someone asks what I do." }
  - { scale: inner-pressure, text: "A nagging inner voice keeps me working when I could stop." }
  - { scale: enjoyment, text: "A new problem at work makes me curious." }
  - { scale: approval, text: "The thought of disappointing someone is what makes me finish things." }
  - { scale: energy, text: "I still have some bounce in the last hour of work." }
  - { scale: pay, text: "How much effort I give depends on how well it is paid." }
  - { scale: autonomy, text: "I have to act like someone else to do my job.", reverse: true }
  - { scale: values, text: "If I stopped doing this work, I would want someone to carry it on." }
  - { scale: competence, text: "I often end the day feeling out of my depth.", reverse: true }
  - { scale: commitment, text: "I have hopes for where my work could go next." }
  - { scale: lost-purpose, text: "Habit is the only thing that keeps me turning up." }
  - { scale: relatedness, text: "The people I work with know me only as a job title.", reverse: true }
  - { scale: absorption, text: "I keep checking how long is left until I can stop.", reverse: true }
  - { scale: inner-pressure, text: "I push myself because an ordinary result would make me think less of myself." }
  - { scale: values, text: "Given a free choice of what to work towards, I would pick similar aims." }
  - { scale: energy, text: "I have to drag myself from one task to the next.", reverse: true }
  - { scale: approval, text: "Hoping for a ‘well done’ is a big part of what drives me." }
  - { scale: competence, text: "I can see myself getting better at what I do." }
  - { scale: enjoyment, text: "The day-to-day activities of my job bore me.", reverse: true }
  - { scale: pay, text: "Keeping my income safe is my main reason for doing a good job." }
  - { scale: commitment, text: "I could leave this line of work tomorrow without a pang.", reverse: true }
  - { scale: inner-pressure, text: "Working hard is how I keep self-doubt at bay." }
  - { scale: autonomy, text: "The way I am expected to work is a way I would choose myself." }
  - { scale: lost-purpose, text: "When I finish a piece of work, I think, ‘So what?’" }
  - { scale: absorption, text: "A task can hold me so completely that I am sorry to break off." }
  - { scale: relatedness, text: "My work brings me together with people I am glad to see." }
