id: loneliness
version: 1
revision: 1
title: "Loneliness"
area: social
access: premium
icon: person
minutes: 4
scoring: mean
lead: total
purpose: "Which kinds of connection you have, which you are missing, and what support is within reach."
audience: "Any adult."
instructions: "Answer for how the last month has felt, however many or few people you saw. Count anyone who matters to you, whether you meet in person, by phone or online."
recallPeriod: "last month"
prompt: "How often has this been true?"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Three kinds of loneliness · Hawkley and others, 2005"
  measures: "How far you miss closeness, friendship and belonging, which together make your total, and how available four kinds of support feel."
  origin: "We wrote these questions ourselves, following research on the UCLA Loneliness Scale and the MOS Social Support Survey."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "Research supports one overall loneliness score better than it supports the three separate kinds."
    - "It measures how connected you feel. It cannot tell how much other people like or value you."
    - "A move, a loss, illness or a new baby can raise the score for a time."
  sources:
    - citation: "Russell (1996). UCLA Loneliness Scale (Version 3): reliability, validity, and factor structure. Journal of Personality Assessment, 66, 20–40."
      url: "https://doi.org/10.1207/s15327752jpa6601_2"
    - citation: "Hawkley, Browne & Cacioppo (2005). How can I connect with thee? Let me count the ways. Psychological Science, 16, 798–804."
      url: "https://pubmed.ncbi.nlm.nih.gov/?term=How+can+I+connect+with+thee%3F+Let+me+count+the+ways"
    - citation: "Sherbourne & Stewart (1991). The MOS social support survey. Social Science & Medicine, 32, 705–714."
      url: "https://doi.org/10.1016/0277-9536(91)90150-B"

scales:
  - key: total
    name: "Loneliness"
    description: "The gap between the connection you have and the connection you would like."
    direction: higher-worse
    parts: [intimate, relational, collective]
    bands:
      - id: low
        from: 1
        label: "Seldom lonely"
        meaning: "On the whole, you have about as much connection as you want."
        motifs: [campfire, swans]
        insight:
          title: "Alone without being lonely"
          body: "An evening by yourself is mostly just an evening, because you know people are there on either side of it. That ease usually rests on small routines: the group chat, the regular call, the familiar face. They are easy to overlook until a move or a new job interrupts them."
        action:
          title: "Notice who has gone quiet"
          body: "Who has stopped turning up lately, or recently moved, retired or had a baby? Send them a note that needs no clever reply. People who feel lonely often find it hardest to make the first move, and just now it costs you very little."
          goal: { title: "Message someone who has gone quiet", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Lonely at times"
        meaning: "You feel connected in some ways, and notice something missing in others."
        motifs: [jetty, bridge]
        insight:
          title: "It keeps particular hours"
          body: "Loneliness may leave you alone all through a busy Tuesday and then turn up on Sunday afternoon, or on the way home from a perfectly nice party. Like hunger, it is a signal about a need. The three parts of this score hint at which need it is."
        action:
          title: "Get there before it does"
          body: "Find the stretch of your week that most often feels empty, and put a person in it ahead of time. A standing phone call, a class or a shared errand will do. Arranging it is far easier on a good day than in the moment."
          goal: { title: "Plan company for my emptiest hour", category: social, perWeek: 1 }
      - id: high
        from: 3.4
        label: "Often lonely"
        meaning: "You have been going without the connection you need for much of the time."
        motifs: [lantern, bridge]
        insight:
          title: "Loneliness makes you careful"
          body: "After a long spell of feeling apart, a slow reply can look like a verdict and staying in can seem the safer choice. That caution is natural, and it tends to underestimate your welcome. Feeling lonely is a sign of something missing, and no measure of whether you are worth knowing."
        action:
          title: "Start with low-stakes contact"
          body: "Aim for one brief, friendly exchange on most days: a word with a neighbour, a question at the till, a reply to an old message. Nothing has to come of it. If the loneliness is dragging your mood down, a doctor or counsellor will take that seriously."
          goal: { title: "Have one small friendly exchange", category: social, perWeek: 4 }
  - key: intimate
    name: "Missing closeness"
    description: "How much you miss being deeply known by at least one person."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Feels truly known"
        meaning: "You seldom lack the sense that someone knows and treasures you."
        motifs: [swans, cabin]
        insight:
          title: "Someone has the backstory"
          body: "There is probably a person to whom you can say ‘It happened again’ and need add nothing. Being known like that is restful. Its one hazard is that you may both stop asking questions, and go on loving a version of each other that is slightly out of date."
        action:
          title: "Ask what you think you know"
          body: "Put a question to your closest person that you haven’t asked for years. What are they looking forward to? Where would they live if they could choose? Guess the answer privately first, and enjoy it if you turn out to be wrong."
          goal: { title: "Ask someone close a fresh question", category: love, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Known only in part"
        meaning: "At times you wish that someone knew you more fully."
        motifs: [heron, bridge]
        insight:
          title: "Everyone gets a chapter"
          body: "One person hears about work, another about family, and perhaps nobody has quite the whole book. Most days that is enough. The gap shows when something big happens and you find yourself working out who would need the least explaining."
        action:
          title: "Add the next sentence"
          body: "When you give someone your usual summary, go one line further than you normally would. After ‘Work’s busy’, try ‘and I’m not sure I still want to be there.’ Closeness mostly grows by small steps like this, offered and then returned."
          goal: { title: "Confide a little more than usual", category: social, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Longs to be known"
        meaning: "You often miss having someone who really knows you."
        motifs: [lantern, swans]
        insight:
          title: "The small news has nowhere to go"
          body: "It can hurt most over little things: the odd remark on the bus, the meal that came out well, and no obvious person to tell. You can feel this in a full house or a long relationship. If you once had such a person, some of it may be grief."
        action:
          title: "Give one bond more time"
          body: "Think of whoever you feel even slightly more yourself with, near or far. Suggest something for just the two of you, such as a walk or a call, and then suggest it again. If nobody comes to mind yet, a counsellor or befriending service is a real place to begin."
          goal: { title: "Spend one-to-one time with someone", category: social, perWeek: 1 }
  - key: relational
    name: "Missing friends"
    description: "How much you miss having friends in the ordinary run of your life."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Has friends enough"
        meaning: "Your friendships, whether few or many, mostly meet your needs."
        motifs: [birds, campfire]
        insight:
          title: "The right number is yours"
          body: "Whether it is two people or twenty, your circle seems to fit. Somewhere in it, someone is doing the unglamorous work of proposing dates and chasing replies. Friendships that feel effortless nearly always have such a person, and it is worth knowing whether it is you."
        action:
          title: "Take a turn as organiser"
          body: "If a friend usually does the arranging, tell them that you have noticed and that the next one is yours. Offer two dates and book the table. If the organiser is always you, ask someone else to choose the place, and enjoy being taken along."
          goal: { title: "Share the planning with my friends", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Friends feel a bit distant"
        meaning: "You sometimes want more from your friendships than you are getting."
        motifs: [boat, birds]
        insight:
          title: "‘We must catch up soon’"
          body: "Nobody has fallen out. There are just jobs, distances and a message you meant to answer properly. The longer the gap, the bigger the reunion it seems to require, and so it grows. Quite possibly the other person is feeling awkward about the very same silence."
        action:
          title: "Skip the big catch-up"
          body: "Send a friend something tiny, as though you had spoken yesterday: a photo, a memory, a question only they could answer. Leave out the apology for being out of touch. If it sparks, offer a ten-minute call on a named day."
          goal: { title: "Send a friend something small", category: social, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Misses having friends near"
        meaning: "You often feel the lack of friends in your everyday life."
        motifs: [stepping-stones, campfire]
        insight:
          title: "Adults get little help with this"
          body: "It can look as though everyone else collected their friends years ago and the doors have shut. What they mostly had was a setting, like school or a shared house, that threw the same people together again and again. Without one, making friends is slow for almost anybody."
        action:
          title: "Promote an acquaintance"
          body: "Is there someone you always half enjoy chatting to? Invite them to something short with a natural end, like a coffee after the class or the walk to the station. If they can’t, allow for a full diary and try once more, or try someone else."
          goal: { title: "Make one small invitation", category: social, perWeek: 1 }
  - key: collective
    name: "Missing belonging"
    description: "How much you miss being part of a group or community."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Has a place to belong"
        meaning: "You generally feel part of something beyond your closest ties."
        motifs: [tree, campfire]
        insight:
          title: "You have a ‘we’"
          body: "Somewhere there is a team, a street, a congregation or a corner of the internet where you know how things are done. You needn’t even be close to everyone in it. From the inside, it is hard to see how closed those shared jokes can look from the doorway."
        action:
          title: "Look after the edge of the room"
          body: "Next time your group gathers, find whoever is newest or quietest. Learn their name, explain one in-joke and introduce them to somebody. Greet them by name the time after, because that is when people begin to feel they belong."
          goal: { title: "Welcome someone on the edge", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Partly at home in groups"
        meaning: "You take part in groups without always feeling that you belong."
        motifs: [jetty, birds]
        insight:
          title: "Welcome, but still a guest"
          body: "People are pleasant, you know a few names, and yet you suspect that things would run just the same without you. Belonging often lags well behind attending. It tends to arrive in the unofficial parts, while the chairs are being stacked or everyone is dawdling outside."
        action:
          title: "Get yourself a small job"
          body: "In a group you already go to, volunteer for something minor and regular: bringing the milk, keeping the score, posting the reminder. A job gives you a reason to talk to everyone, and it makes you somebody who is expected."
          goal: { title: "Help out in a group I go to", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Yet to find your people"
        meaning: "You often feel like an outsider, without a group that is yours."
        motifs: [path, cabin]
        insight:
          title: "Looking in at lit windows"
          body: "You pass a noisy table or a team in matching shirts and feel a small pang. It is tempting to conclude that you are just not a person who fits. Fit takes two, though, and the groups that happen to be nearest are a very small sample."
        action:
          title: "Same place, same time, four times"
          body: "Choose a weekly gathering built around doing something, so that talk is optional: a choir, a community garden, a games night, an online workshop. Go four times before you judge it. Feeling like a stranger on the first visit is part of the process for everyone."
          goal: { title: "Go along to a weekly group", category: social, perWeek: 1 }
  - key: emotional-support
    name: "Someone to listen"
    group: "Support within reach"
    description: "Whether you have people who will hear you out and help you think."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Short of a listening ear"
        meaning: "You seldom feel that there is someone to take a worry to."
        motifs: [lantern, jetty]
        insight:
          title: "Both sides of the conversation"
          body: "With nobody to tell, you have to be the one who worries and the one who says it will be all right. Problems tend to swell in that closed room. You may have become very self-reliant, and be more tired of it than anyone would guess."
        action:
          title: "Try a ready-made listener"
          body: "You don’t need a best friend before you can be heard. Peer support groups, listening lines and counsellors exist for ordinary worries as well as crises. Take one thing that has been going round your head, and say it aloud to one of them."
          goal: { title: "Say a worry aloud to someone", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Heard some of the time"
        meaning: "You can find a listener for some things, or at some times."
        motifs: [reeds, bridge]
        insight:
          title: "‘They’ve got enough on’"
          body: "There are people who would listen, but you may run a quick check first: is it too late, too minor, too soon after last time? Quite a few worries fail the check. Think how you feel when a friend confides in you, which is probably more trusted than burdened."
        action:
          title: "Ask for ten minutes"
          body: "Let the other person decide whether they have room. Send ‘Could I borrow your ear for ten minutes this week?’ and name the subject. A request with edges is easy to accept, and it saves you waiting for an opening that never quite comes."
          goal: { title: "Ask someone for ten minutes to talk", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Well listened to"
        meaning: "You can usually count on someone to hear you out."
        motifs: [campfire, heron]
        insight:
          title: "It helps before you even ring"
          body: "In the middle of a dreadful day, you may already be shaping it into the story you will tell later. Knowing that someone will listen takes some of the weight off in advance. The people who do this for you might have no idea how often they help."
        action:
          title: "Tell them how it ended"
          body: "Listeners often hear the crisis and miss the conclusion. Go back to someone who let you talk something through, say how it turned out, and mention the thing they said that stayed with you. Then ask what is on their mind."
          goal: { title: "Follow up with someone who listened", category: social, perWeek: 1 }
  - key: practical-support
    name: "Someone to lend a hand"
    group: "Support within reach"
    description: "Whether you could get practical help when you are ill, stuck or overloaded."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Managing without backup"
        meaning: "Practical help seldom feels available to you."
        motifs: [cabin, stepping-stones]
        insight:
          title: "The emergency contact box"
          body: "A bout of flu, a heavy parcel or a form asking who to call can suddenly show how much you handle alone. It often comes down to geography, since people who care about you may be hours away. This kind of help needs nearness much more than intimacy."
        action:
          title: "Get to know one door"
          body: "Begin with whoever lives closest. Say hello, take in a delivery, and in time offer to swap numbers in case of leaks or lockouts. It is also worth finding a local volunteer or mutual aid group now, while you have no need of it."
          goal: { title: "Have a word with a neighbour", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Help at a pinch"
        meaning: "You could get a hand with some things, though you can’t always rely on it."
        motifs: [windmill, boat]
        insight:
          title: "Saved for a real emergency"
          body: "Somebody would come if it were serious. For anything less, you may pay for the taxi or take a day off to wait for the plumber, as though favours came from a small fixed supply. Between most people they work the other way, and get easier with use."
        action:
          title: "Put a favour into circulation"
          body: "Borrow something you could have bought, or ask for twenty minutes of help with a two-person job. Return it with thanks and an offer of your own. Going first tells the other person that they may ask you too."
          goal: { title: "Ask for or offer a small favour", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Help close at hand"
        meaning: "You have people who would turn up and help."
        motifs: [windmill, tree]
        insight:
          title: "Someone has your spare key"
          body: "A flat tyre or a fever is a nuisance for you, and seldom a catastrophe, because you can think of who to ring. Some of those people may never say anything tender. Turning up with soup or a ladder is how they say it."
        action:
          title: "Add someone to your errand"
          body: "When you are already heading to the shop, the chemist or the tip, ask a person with less backup whether they need anything. ‘I’m going anyway’ makes help easy to accept, even for somebody who would never request it."
          goal: { title: "Run an errand for someone", category: social, perWeek: 1 }
  - key: affection
    name: "Someone who shows they care"
    group: "Support within reach"
    description: "How often warmth reaches you in words, gestures or touch."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Going short of affection"
        meaning: "Little open warmth has been coming your way."
        motifs: [campfire, cabin]
        insight:
          title: "Polite days, with little warmth"
          body: "You can get through a whole week of civil exchanges without anyone seeming especially glad that it is you. Then a hairdresser or a nurse is gentle, and your throat tightens. Wanting tenderness is an ordinary need at any age, and going without says nothing about deserving it."
        action:
          title: "Go where warmth comes easily"
          body: "Spend an hour somewhere that people, or animals, are openly pleased to see whoever comes: a community lunch, a rescue shelter, a visiting scheme. It won’t replace being loved by someone close, but it is real warmth, and it can be had this week."
          goal: { title: "Spend an hour somewhere welcoming", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Cared for, quietly"
        meaning: "Affection reaches you at times, though it often goes unspoken."
        motifs: [wildflowers, reeds]
        insight:
          title: "You have to read between the lines"
          body: "The fondness in your life may travel in disguise, as teasing, a forwarded article or ‘Text me when you’re home.’ On good days you translate without thinking. On low days it would be nice to hear it in the original."
        action:
          title: "Say the plain version"
          body: "Tell someone, without a joke on the end, that you are always glad to see them. They may mumble or change the subject, and will probably remember it for a long time. In reserved circles, warmth gets spoken once somebody shows that it can be."
          goal: { title: "Tell someone I am fond of them", category: love, perWeek: 2 }
      - id: high
        from: 4
        label: "Openly cared for"
        meaning: "People regularly show you that you are dear to them."
        motifs: [swans, wildflowers]
        insight:
          title: "You don’t have to wonder"
          body: "A face brightens when you come in, or a message arrives for no reason at all. With regular proof like that, a stranger’s rudeness has less to stick to. Affection this steady can fade into the background, like heating that you only notice when it is off."
        action:
          title: "Stop for the hello"
          body: "When someone who loves you greets you, put down whatever you are holding and give the moment ten full seconds. Look up, and answer properly. It is the easiest part of the day to do on autopilot, and one of the best."
          goal: { title: "Greet someone with full attention", category: love, perWeek: 5 }
  - key: shared-fun
    name: "Someone to have fun with"
    group: "Support within reach"
    description: "Whether you have company for relaxing, laughing and doing things you enjoy."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little company for fun"
        meaning: "You seldom have someone to share the lighter side of life with."
        motifs: [balloon, lantern]
        insight:
          title: "The list of things for later"
          body: "There may be a film, a café or a day trip that you are saving until there is someone to go with. Meanwhile, most of your dealings with people have a purpose. Missing silliness can seem too trivial to mention, yet it is often where friendship starts."
        action:
          title: "Go where the fun is laid on"
          body: "Look for an event that expects people to come alone, such as a guided walk, a beginners’ dance class or an open table at a games café. Choose one you would like anyway. Then the worst outcome is that you did something you enjoy."
          goal: { title: "Join in something just for fun", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Fun when diaries allow"
        meaning: "You have good times with people, though they can be far apart."
        motifs: [boat, balloon]
        insight:
          title: "‘Why don’t we do this more?’"
          body: "You probably say it at the end of every good evening, and then six weeks go by. When fun needs a booking and a poll of available dates, it becomes an occasion. What may be missing is the unplanned sort, where nobody has tidied up first."
        action:
          title: "Issue a last-minute invitation"
          body: "Take something you are doing today in any case, like cooking pasta or watching the match, and ask if anyone wants to join you. Expect a few refusals and think nothing of them. Tonight is sometimes easier to say yes to than next month."
          goal: { title: "Invite someone along on the day", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Plenty of good company"
        meaning: "You have people to laugh and unwind with."
        motifs: [birds, wildflowers]
        insight:
          title: "Time well wasted"
          body: "You can spend two hours with someone and be unable to report a single thing that was discussed. Those hours do more than they appear to. They build the ease that lets one of you, some other day, ring up and say that things are not so good."
        action:
          title: "Turn a good time into a fixture"
          body: "Take something you have all enjoyed more than once and give it a regular slot and a daft name. Traditions survive busy seasons much better than good intentions do, because nobody has to decide afresh whether they are happening."
          goal: { title: "Keep a standing date with friends", category: social, perWeek: 1 }

items:
  - { scale: shared-fun, text: "If I fancy doing something fun, I can find someone to join me." }
  - { scale: intimate, text: "Something happens in my day and I wish I had someone close to tell." }
  - { scale: practical-support, text: "I feel sure that someone would come if I were locked out or stranded." }
  - { scale: relational, text: "My free time is emptier of friends than I would like." }
  - { scale: emotional-support, text: "After a bad day, there is a person I can ring or sit down with." }
  - { scale: collective, text: "In groups I feel like a visitor among regulars." }
  - { scale: affection, text: "Someone is plainly delighted to see me or hear my voice." }
  - { scale: relational, text: "Friends are part of my ordinary week, as much as I want them to be.", reverse: true }
  - { scale: shared-fun, text: "I have a proper laugh with somebody." }
  - { scale: collective, text: "I feel that a group or community would miss me if I stopped showing up.", reverse: true }
  - { scale: practical-support, text: "When a job needs two pairs of hands, I know who to ask." }
  - { scale: intimate, text: "I can drop every act with at least one person.", reverse: true }
  - { scale: affection, text: "I get small signs that someone is thinking fondly of me." }
  - { scale: emotional-support, text: "I keep worries to myself for lack of anyone to tell.", reverse: true }
  - { scale: collective, text: "I wish I had a set of people I could call my own." }
  - { scale: intimate, text: "I ache to matter deeply to someone." }
  - { scale: shared-fun, text: "I skip things I would enjoy for lack of someone to go with.", reverse: true }
  - { scale: emotional-support, text: "When I face a hard choice, I have someone to think aloud with." }
  - { scale: relational, text: "Seeing other people out with their friends gives me a pang." }
  - { scale: affection, text: "Days go by without a warm word or gesture from anyone.", reverse: true }
  - { scale: practical-support, text: "I feel I would have to fend for myself if I fell ill.", reverse: true }
  - { scale: intimate, text: "Even my closest conversations stop short of what is really going on in me." }
  - { scale: relational, text: "I look through my contacts and struggle to find a friend to message." }
  - { scale: practical-support, text: "There is someone nearby I could borrow from if something of mine broke." }
  - { scale: collective, text: "I feel at home in a team, neighbourhood or community, online or off.", reverse: true }
  - { scale: emotional-support, text: "Somebody asks how I am and waits for the real answer." }
  - { scale: shared-fun, text: "I spend easy, unhurried time with someone, just for the pleasure of it." }
  - { scale: affection, text: "Someone lets me know, in their own way, that I am dear to them." }
