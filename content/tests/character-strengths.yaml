id: character-strengths
version: 1
revision: 1
title: "Character strengths"
area: positive
access: premium
icon: ribbon
minutes: 12
scoring: mean
lead: top
purpose: "Twenty-four good qualities, from bravery to humour. Find the few that are most your own, and new ways to use them."
audience: "Any adult."
instructions: "Most of these statements describe something admirable, and nobody is all of them. Answer for what you usually do, so that your real strengths can stand out from the rest."
prompt: "How much is this like you?"
answers:
  scale: likert5
  labels: ["Not like me", "A little like me", "Somewhat like me", "Mostly like me", "Very like me"]

evidence:
  level: research-based
  model: "24 character strengths · Peterson & Seligman, 2004"
  measures: "How much each of 24 widely admired qualities shows in what you usually do."
  origin: "We wrote these questions ourselves, following a classification that psychologists drew from philosophical and religious traditions around the world."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Each strength rests on four questions, so the order of your top few may well change on another day."
    - "The six headings are there to help you browse. Research does not consistently group the strengths that way, so they have no scores."
    - "A lower score means that you call on a strength less often. It is not a flaw, and this is no measure of how good a person you are."
    - "People who know you may see strengths that you take for granted. The bands are descriptions, and are not tested cut-offs."
  sources:
    - citation: "Peterson & Seligman (2004). Character Strengths and Virtues: A Handbook and Classification. Oxford University Press."
      url: "https://scholar.google.com/scholar?q=%22Character+Strengths+and+Virtues%3A+A+Handbook+and+Classification%22"
    - citation: "Park, Peterson & Seligman (2004). Strengths of character and well-being. Journal of Social and Clinical Psychology, 23(5), 603–619."
      url: "https://doi.org/10.1521/jscp.23.5.603.50748"

sections:
  - { firstItem: 33, title: "A third of the way", message: "Let your shoulders drop. It’s fine to say that something good isn’t much like you." }
  - { firstItem: 65, title: "The last stretch", message: "Rest your eyes on something far away for a moment. About four minutes to go." }

scales:
  - key: creativity
    name: "Creativity"
    description: "Thinking up new and useful ways to do things."
    direction: higher-better
    group: "Wisdom"
    bands:
      - id: low
        from: 1
        label: "Trusts the proven way"
        meaning: "You would usually sooner use a good existing method than invent one."
        motifs: [windmill, cairn]
        insight:
          title: "Somebody has solved this already"
          body: "Faced with a problem, you look for how it’s normally done, and most of the time that is the quickest route. A blank page is less welcome. You may find that you have plenty of ideas once there is something in front of you to improve."
        action:
          title: "Borrow from next door"
          body: "Take a small, recurring nuisance and ask how a chef, a nurse or a removals firm would handle it. Try their answer for a day. Moving a proven method to a new place is invention too, and it needs no blank page."
          goal: { title: "Borrow a fix from another field", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Inventive in a pinch"
        meaning: "You come up with new approaches when the usual ones run out."
        motifs: [boat, windmill]
        insight:
          title: "Best with a bare cupboard"
          body: "Your most original meals probably happen when there’s nothing in. Necessity switches your inventiveness on, and a workable standard answer switches it off again. That means your first decent idea often gets the job before the more interesting ones have had a chance to apply."
        action:
          title: "Take something away on purpose"
          body: "Set yourself a false shortage. Plan the present with no money, the explanation with no slides or the evening with no screens. You do your best thinking when the obvious route is shut, so shut it yourself now and then."
          goal: { title: "Do a task without my usual tools", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "A spring of ideas"
        meaning: "New ideas and approaches come to you readily and often."
        motifs: [balloon, waterfall]
        insight:
          title: "‘Or we could…’"
          body: "You can hardly stand in a queue without redesigning it. Ideas arrive faster than any one life could use them, and people come to you when they’re stuck. The newest one always looks the best, which can be hard on last week’s, still waiting half built."
        action:
          title: "Give one idea a body"
          body: "From your recent ideas, take one that could exist in rough form within half an hour. Make the sketch, the cardboard model or the first paragraph, and show it to somebody. Any fresh ideas that interrupt can go on a list."
          goal: { title: "Make a rough version of one idea", category: growth, perWeek: 1 }

  - key: curiosity
    name: "Curiosity"
    description: "Taking an interest in whatever is going on, and wanting to explore it."
    direction: higher-better
    group: "Wisdom"
    bands:
      - id: low
        from: 1
        label: "Curious when it is useful"
        meaning: "You look into things when they concern you, and seldom just to know."
        motifs: [cabin, path]
        insight:
          title: "Closed doors don’t bother you"
          body: "You can pass a side street for ten years without wondering where it goes. That keeps you on task and out of other people’s business. Interest often comes after knowing a little, though, so some things you would love may never have had their first five minutes."
        action:
          title: "Ask for the surprising part"
          body: "When someone mentions their job or hobby, ask what outsiders always get wrong about it. You needn’t feel interested beforehand. The question tends to skip the dull part, and it leaves the other person to do the work."
          goal: { title: "Ask someone one extra question", category: social, perWeek: 2 }
      - id: middle
        from: 3
        label: "Curious when sparked"
        meaning: "Some things catch your interest, and you follow them when you have time."
        motifs: [lantern, boat]
        insight:
          title: "‘I must look that up’"
          body: "Little questions occur to you quite often: what that building was, why the bread rose badly. On a slow day you chase them. On a busy one they evaporate, so how interesting the world seems is a fair gauge of how rushed you are."
        action:
          title: "Keep a pocket of questions"
          body: "Catch passing questions in a note on your phone without answering them. At the weekend, choose the one that still itches and pursue it by some means other than a search, such as going to look or asking someone who’d know."
          goal: { title: "Look into something I wondered about", category: growth, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Interested in everything"
        meaning: "You find something to wonder about nearly everywhere."
        motifs: [boat, birds]
        insight:
          title: "Hard to bore"
          body: "The plumber comes to fix a tap and ends up explaining the whole water system. You collect these accidental educations wherever you go, and people enjoy being found so interesting. A quick check of one fact can, admittedly, cost you most of an evening."
        action:
          title: "Explore someone you know by heart"
          body: "Curiosity runs towards the new and can skip the people nearest to you. Ask a relative or an old friend something you truly don’t know about them, like what their walk to school was like, and follow wherever it leads."
          goal: { title: "Learn something new about a friend", category: love, perWeek: 1 }

  - key: judgement
    name: "Judgement"
    description: "Weighing the evidence on all sides, and changing your mind when it points elsewhere."
    direction: higher-better
    group: "Wisdom"
    bands:
      - id: low
        from: 1
        label: "Quick to a conclusion"
        meaning: "You tend to form a view fast and stay with it."
        motifs: [waterfall, path]
        insight:
          title: "Decided by the second paragraph"
          body: "While others are still saying ‘It depends’, you have an answer and are getting on with things. On familiar ground that serves you well. The trouble is that a wrong first impression feels exactly like a right one, and later facts tend to get recruited to its side."
        action:
          title: "Name what would change your mind"
          body: "Before acting on a view that matters, finish the sentence ‘I’d think differently if it turned out that…’ Then spend two minutes checking that one thing. You keep nearly all your speed and catch the more expensive mistakes."
          goal: { title: "Check one thing before I conclude", category: mind, perWeek: 2 }
      - id: middle
        from: 3
        label: "Open to a good argument"
        meaning: "You weigh other views on most matters, and less so on those close to your heart."
        motifs: [bridge, reeds]
        insight:
          title: "Two standards of proof"
          body: "Choosing a fridge, you’re admirably even-handed. On subjects you care about, an agreeable article gets waved through while a disagreeable one has its papers checked. Nearly everybody does this, and you’re open-minded enough to catch yourself at it, usually a little afterwards."
        action:
          title: "Question something you liked hearing"
          body: "The next time a claim makes you think ‘I knew it’, treat it as though an opponent had sent it. Who says so, and how do they know? If it survives, you can pass it on with a clear conscience."
          goal: { title: "Fact-check a claim I agree with", category: mind, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Weighs every side"
        meaning: "You examine the evidence carefully and let it change your mind."
        motifs: [heron, cairn]
        insight:
          title: "‘To be fair, though…’"
          body: "You can’t hear one side of a story without wondering about the other. It makes you hard to fool and useful before any large purchase. A friend who only wanted you to agree that their boss is awful may appreciate it a little less."
        action:
          title: "Say where you come down"
          body: "After laying out the pros and cons for someone, add the part that careful thinkers often leave off: ‘On balance, I’d do this.’ Say how sure you are. Your weighing is most useful to people when it ends in a reading."
          goal: { title: "End my analysis with a clear view", category: career, perWeek: 2 }

  - key: learning
    name: "Love of learning"
    description: "Enjoying the work of building up knowledge and skill."
    direction: higher-better
    group: "Wisdom"
    bands:
      - id: low
        from: 1
        label: "Learns for a reason"
        meaning: "You learn what you need, and rarely study for pleasure."
        motifs: [windmill, stepping-stones]
        insight:
          title: "Just show me which button"
          body: "The word ‘course’ may bring back hard chairs and red ink. Yet you’ve probably picked up a great deal by doing, whenever there was a real job at the end of it. For you, knowledge earns its place by being useful this week."
        action:
          title: "Learn one trick you can use tonight"
          body: "Ask someone handy to show you a ten-minute skill with an instant result, such as sharpening a knife or a shortcut on your phone. Do it yourself while they watch. There is no reading and there won’t be a test."
          goal: { title: "Pick up one practical trick", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Studies in bursts"
        meaning: "You enjoy learning in spells, when a subject takes your fancy."
        motifs: [stepping-stones, birds]
        insight:
          title: "The bookmark in chapter four"
          body: "The start of a subject is delicious, with something new every few minutes. Then progress slows, life intervenes and the app begins sending sad reminders. That flat stretch is a normal part of learning anything, and it’s easily mistaken for having lost interest."
        action:
          title: "Give an old subject an occasion"
          body: "Revive something half learned by setting a small date for using it: ordering a meal in the language, playing one song for a friend. Practise just for that, twice a week. A near target gets you across the flat part."
          goal: { title: "Practise a half-learned skill", category: growth, perWeek: 2 }
      - id: high
        from: 4
        label: "A lifelong student"
        meaning: "Mastering new subjects and skills is one of your real pleasures."
        motifs: [lantern, cairn]
        insight:
          title: "The click of understanding"
          body: "Few things please you like the moment a confusing subject falls into place. You read up before holidays and know a surprising amount about matters that will never earn you a penny. Sometimes one more book is also a comfortable way of not starting yet."
        action:
          title: "Teach it in three minutes"
          body: "Explain your latest subject to a willing listener, briefly and without its special vocabulary. Wherever you stumble is the next thing to learn. It also lets somebody else have the benefit of all those happy hours of yours."
          goal: { title: "Explain something I’ve learned", category: social, perWeek: 1 }

  - key: perspective
    name: "Perspective"
    description: "Seeing what matters most in a situation, and helping others to see it."
    direction: higher-better
    group: "Wisdom"
    bands:
      - id: low
        from: 1
        label: "Sees things close up"
        meaning: "You attend to what is right in front of you more than to the wider view."
        motifs: [heron, stepping-stones]
        insight:
          title: "Everything is the same size"
          body: "In the thick of a problem, each detail seems as pressing as the next, and when a friend asks what they should do you may feel as lost as they are. Being down there with them has its own value. The overview tends to reach you later, with hindsight."
        action:
          title: "Collect your own hindsight"
          body: "Think of something that consumed you a few years ago. What turned out to matter, and what didn’t? Boil it down to one sentence of advice, then try that sentence on whatever is bothering you today."
          goal: { title: "Apply one lesson from my past", category: mind, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Wise from a distance"
        meaning: "You can see the bigger picture when you are not too caught up in it."
        motifs: [birds, jetty]
        insight:
          title: "Good advice, for other people"
          body: "Over coffee you can sometimes sum up a friend’s dilemma so neatly that you surprise yourself. Then you go home and lie awake over something nearly identical. The good sense is there all along, and it just needs a few paces of distance to work."
        action:
          title: "Put it in the third person"
          body: "Tell the story of your current problem using your own name, as though it were happening to an acquaintance. Aloud on a walk works well. Finish with ‘and what they really need to do is…’ and listen to what comes out."
          goal: { title: "Advise myself as an outsider would", category: mind, perWeek: 1 }
      - id: high
        from: 4
        label: "Takes the long view"
        meaning: "You see to the heart of things, and people seek out your counsel."
        motifs: [lighthouse, tree]
        insight:
          title: "‘Can I run something past you?’"
          body: "You hear that a lot. People bring you twenty minutes of tangle and you hand back the one question it turns on. Being the wise one can be a slightly lonely post, since it seldom occurs to anybody that you might be in a muddle yourself."
        action:
          title: "Let them get there first"
          body: "When you can already see someone’s answer, hold it back and ask the question that led you to it. Then wait, longer than feels natural. A conclusion that people reach on their own feet is one they’re more likely to act on."
          goal: { title: "Offer a question before advice", category: social, perWeek: 2 }

  - key: bravery
    name: "Bravery"
    description: "Doing what matters even when it frightens you."
    direction: higher-better
    group: "Courage"
    bands:
      - id: low
        from: 1
        label: "Keeps to safe ground"
        meaning: "When something feels frightening, you usually hold back."
        motifs: [stepping-stones, cabin]
        insight:
          title: "The speech on the way home"
          body: "You know just what you should have said, and deliver it beautifully to the windscreen. In the moment, your pounding heart seemed like a reason to wait. People who do speak up mostly have the same heartbeat, and have learned by small steps that it passes."
        action:
          title: "Find your two out of ten"
          body: "Think of a few safe things that make you nervous, and rate each out of ten. Do one that scores about two, like asking a question in a group or returning a purchase. Repeat it until it’s boring before you try a three."
          goal: { title: "Do one slightly daunting thing", category: growth, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Brave when it counts"
        meaning: "You can face fear for a good enough reason, and let smaller occasions pass."
        motifs: [bridge, lighthouse]
        insight:
          title: "Easier on someone else’s behalf"
          body: "If a person you love is being treated badly, you find a voice you didn’t know you had. For your own sake the bar is higher, and a mildly awkward conversation can wait for months. Your courage seems to need a cause before it will get up."
        action:
          title: "Be your own good cause"
          body: "Identify a request that you’d make without hesitation for a friend, and have been putting off for yourself. Prepare only the opening sentence, and set a time to say it. Once that is out, the rest tends to follow."
          goal: { title: "Speak up once on my own behalf", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Stands up and speaks"
        meaning: "You act on what you think is right, even when it is frightening or unpopular."
        motifs: [lighthouse, waterfall]
        insight:
          title: "Thanked in the corridor"
          body: "You say the thing that everyone was thinking, and afterwards people who stayed silent come and tell you how glad they were. Keeping quiet would have cost you more than speaking did. Others can get so used to this that they leave all the risk to you."
        action:
          title: "Try the quieter kind of courage"
          body: "People who can face down a room often have one small sentence that they dodge, such as ‘I was wrong’, ‘I miss you’ or ‘I need a hand’. Work out which is yours, and say it this week to someone you trust."
          goal: { title: "Say one thing I find hard to admit", category: social, perWeek: 1 }

  - key: perseverance
    name: "Perseverance"
    description: "Finishing what you start, through boredom and setbacks."
    direction: higher-better
    group: "Courage"
    bands:
      - id: low
        from: 1
        label: "Fonder of fresh starts"
        meaning: "You tend to move on when a task turns dull or difficult."
        motifs: [boat, stepping-stones]
        insight:
          title: "The cupboard of beginnings"
          body: "There may be a shelf somewhere holding the kit for several former enthusiasms. You don’t waste years on lost causes, which is worth something. But most worthwhile things have a dreary middle, and if you always leave there you never get paid for the start."
        action:
          title: "Move the finish line closer"
          body: "Take an abandoned project and shrink it until it could be done in two sittings. The blanket becomes a cushion cover, the novel a short story. Complete that version, so that you get to remember what finishing feels like."
          goal: { title: "One sitting on an unfinished thing", category: growth, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Finishes what’s promised"
        meaning: "You usually see things through, especially when someone is counting on you."
        motifs: [windmill, path]
        insight:
          title: "It helps if someone is waiting"
          body: "Work with a deadline and a person attached gets done, even when it’s a slog. Private projects are another matter, and can sit at four-fifths complete for a year. You have the stamina. It just responds much better to a witness than to a wish."
        action:
          title: "Appoint a witness"
          body: "Tell a friend which piece of a personal project you’ll have done by Sunday, and promise them a photo. They needn’t nag or even reply with more than a thumbs-up. Knowing that the picture is expected is usually enough."
          goal: { title: "Send a friend proof of progress", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Sees it through"
        meaning: "You keep going until the job is done, however long or dull it gets."
        motifs: [cairn, windmill]
        insight:
          title: "Still there in week nine"
          body: "The class that began with twenty people is down to five, and you are one of them. Much of what you’ve achieved came from simply continuing. The same grip can keep you reading a bad book to the end, or serving a goal you no longer want."
        action:
          title: "Lend someone your staying power"
          body: "Somebody you know is in the dreary middle of something: a course, a job hunt, a half-painted hall. Offer to keep them company for one session a week, bringing a task of your own. Skip the pep talk, since turning up is the part you’re good at."
          goal: { title: "Keep someone company on a long job", category: social, perWeek: 1 }

  - key: honesty
    name: "Honesty"
    description: "Telling the truth, keeping your word and presenting yourself as you are."
    direction: higher-better
    group: "Courage"
    bands:
      - id: low
        from: 1
        label: "Puts comfort before candour"
        meaning: "You often adjust the truth a little to keep things comfortable."
        motifs: [reeds, bridge]
        insight:
          title: "‘Sorry, the traffic was awful’"
          body: "Small untruths slip out before you’ve considered the alternative, generally to spare a feeling or dodge a frown. Each one works. Together they leave you with versions to keep track of, and with little chance to discover that people would have forgiven the plain facts."
        action:
          title: "Leave off the excuse"
          body: "Next time you’re late or saying no, try it with no invented reason: ‘I’m sorry to keep you’ or ‘I can’t this time, but thank you.’ Stop there. Most people never ask for more, and there’s nothing to remember afterwards."
          goal: { title: "Give a plain answer with no excuse", category: social, perWeek: 2 }
      - id: middle
        from: 3
        label: "Truthful, with cushions"
        meaning: "You are honest about what matters, and soften or skip some awkward truths."
        motifs: [bridge, jetty]
        insight:
          title: "Where the rounding happens"
          body: "You wouldn’t deceive anyone over something serious. Your departures from the truth are mostly hopeful ones: ‘nearly finished’, ‘five minutes away’, ‘let’s definitely do that’. They’re kindly meant, though people who know you may have quietly learned to apply an exchange rate."
        action:
          title: "Give the true estimate"
          body: "For a week, whenever you say when something will happen, give the time you actually believe, even if it’s less pleasing. Notice the brief discomfort at the start, and compare it with the ease of turning up when you said."
          goal: { title: "Promise only what I expect to do", category: social, perWeek: 3 }
      - id: high
        from: 4.25
        label: "As good as your word"
        meaning: "You tell the truth and own your actions, even at some cost."
        motifs: [lighthouse, cairn]
        insight:
          title: "Your praise is worth having"
          body: "When you say the haircut looks good, people believe it, because they know you wouldn’t otherwise. You point out the error in your favour and own up before you’re asked. Even harmless social fibs can stick in your throat, which makes unwanted presents a trial."
        action:
          title: "Volunteer a welcome truth"
          body: "Honest people tend to be scrupulous about bad news and forget that admiration is also a fact. When you think something good about a person this week, report it just as plainly. Coming from you, it will be believed."
          goal: { title: "Say a true, good thing to someone", category: social, perWeek: 3 }

  - key: zest
    name: "Zest"
    description: "Meeting life with energy and wholeheartedness."
    direction: higher-better
    group: "Courage"
    bands:
      - id: low
        from: 1
        label: "Burns a low flame"
        meaning: "You go through most days without much surplus energy or excitement."
        motifs: [lantern, cabin]
        insight:
          title: "Enthusiasm looks expensive"
          body: "Very bouncy people may make you want a lie-down. Perhaps you have always run quietly, and like it that way. Zest also depends heavily on sleep, health and load, so if you used to have more, this score may be describing your circumstances more than your character."
        action:
          title: "Track down one thing that charges you"
          body: "For a few days, notice which activities leave you with slightly more energy than you began with. There is usually at least one, and it’s often unexpected. Move it earlier in the day. If the flatness is new and lasting, mention it to a doctor."
          goal: { title: "Do one thing that gives me energy", category: body, perWeek: 3 }
      - id: middle
        from: 2.75
        label: "Lively once you start"
        meaning: "Your enthusiasm comes out for the right things, often after a slow start."
        motifs: [campfire, birds]
        insight:
          title: "Always glad you went"
          body: "An hour before the outing you would pay to have it cancelled. An hour in, you’re having a lovely time. Your energy tends to be produced by doing things, so the reading you take from the sofa is nearly always too low."
        action:
          title: "Decide with your shoes on"
          body: "When you’re wavering over something you usually enjoy, put on a lively song and get completely ready first. Make the decision at the front door. If you are still weary there, stay in with a clear conscience."
          goal: { title: "Get ready before I decide to stay in", category: body, perWeek: 2 }
      - id: high
        from: 4
        label: "Full of life"
        meaning: "You throw yourself into things with energy that others can feel."
        motifs: [waterfall, wildflowers]
        insight:
          title: "Nothing by halves"
          body: "A trip to the hardware shop can become an expedition when you’re on it. Groups pick up speed as you arrive, and plans that were only talk start to happen. Because everything sounds good, you may only discover that you were tired when you finally sit down."
        action:
          title: "Lend your spark to a stalled job"
          body: "Ask someone what they have been dreading, whether it’s the garage or the forms, and keep them company for the first half hour. Go at their pace. Getting started is the part that you have in surplus and they may lack."
          goal: { title: "Help someone get started", category: social, perWeek: 1 }

  - key: love
    name: "Love"
    description: "Giving and accepting warmth in close relationships of any kind."
    direction: higher-better
    group: "Humanity"
    bands:
      - id: low
        from: 1
        label: "Keeps affection private"
        meaning: "You seldom show tenderness openly, or find it hard to take in."
        motifs: [heron, cabin]
        insight:
          title: "Surely they know"
          body: "You may feel a good deal for certain people and assume it’s obvious. Saying so seems theatrical, and being on the receiving end makes you want to change the subject. There are often good reasons for such reserve, but the people concerned may be less sure than you think."
        action:
          title: "Say the modest version"
          body: "No declarations are needed. As you part from someone you trust, try one low-key true sentence, such as ‘I always like seeing you.’ Side by side or by message is fine if face to face is too much."
          goal: { title: "Say one warm sentence", category: love, perWeek: 2 }
      - id: middle
        from: 3
        label: "Warm, a little guarded"
        meaning: "You give and accept affection, while holding some of yourself back."
        motifs: [bridge, campfire]
        insight:
          title: "Easier in one direction"
          body: "Many people are better at one half of love. You might look after everyone and say ‘No, I’m fine’ when it’s your turn, or soak up warmth and forget to send it back. The deeper things tend to get said at airports and in birthday cards."
        action:
          title: "Practise the less familiar half"
          body: "If giving comes easier, accept the next offer of help or comfort with a simple thank-you. If receiving does, send the birthday-card sentence on an ordinary day. Expect a moment of awkwardness, and let it pass without making a joke."
          goal: { title: "Give or accept some affection", category: love, perWeek: 2 }
      - id: high
        from: 4.25
        label: "Loves out loud"
        meaning: "You show people that they are dear to you, and let them do the same."
        motifs: [swans, campfire]
        insight:
          title: "Your people don’t have to wonder"
          body: "You remember the date of the interview and ring that evening. You say the fond thing when you think it, and can be comforted in turn. With so much of your life kept in other people, a coolness from one of them can cloud an entire week."
        action:
          title: "Learn how they like it served"
          body: "Ask someone dear to you when they last felt really cared for, and listen for the details. It may be something you’d never have counted, like being left to sleep. Offer that this week, in place of your usual way."
          goal: { title: "Show care the way they like it", category: love, perWeek: 2 }

  - key: kindness
    name: "Kindness"
    description: "Doing good turns for people without being asked or repaid."
    direction: higher-better
    group: "Humanity"
    bands:
      - id: low
        from: 1
        label: "Waits to be asked for help"
        meaning: "You tend to leave others to their own affairs unless they ask for help."
        motifs: [heron, boat]
        insight:
          title: "They’d ask if they needed to"
          body: "You assume that people can cope, and you may prefer the same courtesy yourself. Or perhaps there’s just nothing spare at present. The snag is that many people would sooner struggle than ask, so the request you would happily have met never reaches you."
        action:
          title: "Add one to what you’re already doing"
          body: "Attach a favour to something you’d be doing anyway. Making a drink, make two. Going to the shop, ask if anything’s needed. It costs about a minute and doesn’t require you to guess at anybody’s feelings."
          goal: { title: "Add a small favour to an errand", category: social, perWeek: 3 }
      - id: middle
        from: 3
        label: "Helps when the need is clear"
        meaning: "You help willingly when a need is clear, and less often unprompted."
        motifs: [bridge, windmill]
        insight:
          title: "‘Let me know if I can do anything’"
          body: "You say it and you mean it, and hardly anyone lets you know. Quite a few kind impulses also cross your mind and get talked down, in case it would be odd or intrusive. People are generally far more pleased by such gestures than the giver expects."
        action:
          title: "Make the offer specific"
          body: "Swap the open invitation for one that can be answered with a yes: ‘I’m making soup on Thursday. Shall I drop some round?’ Send it as soon as the thought occurs, before you’ve had time to decide it’s silly."
          goal: { title: "Make one specific offer of help", category: social, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Kind by reflex"
        meaning: "You notice what people need and help as a matter of course."
        motifs: [campfire, wildflowers]
        insight:
          title: "Already holding the other end"
          body: "You have the pushchair halfway up the steps before anyone else has looked round. It hardly registers as a decision, so you’re puzzled when people make a fuss. Since each favour is small, you may not add them up until a week has no room left in it."
        action:
          title: "Put your own name on the list"
          body: "Look at your week as you would at a friend’s, and spot the thing you’d offer to take off their hands. Then arrange that very favour for yourself, even if it means asking. Several people have been waiting for a turn."
          goal: { title: "Do or request a favour for myself", category: mind, perWeek: 1 }

  - key: social-intelligence
    name: "Social intelligence"
    description: "Sensing what people feel and want, and knowing how to respond."
    direction: higher-better
    group: "Humanity"
    bands:
      - id: low
        from: 1
        label: "Takes people at their word"
        meaning: "You go by what people say more than by hints and undercurrents."
        motifs: [path, cairn]
        insight:
          title: "Why didn’t they just say so?"
          body: "You sometimes learn afterwards that a perfectly normal lunch was full of tension. Hints can seem an inefficient way to run things, and plenty of people find your directness a rest. Misunderstandings between direct and indirect people have two sides, and neither is the faulty one."
        action:
          title: "Ask in place of guessing"
          body: "You can get by very well without mind-reading if you have a good question ready. Try ‘Would you like ideas, or shall I just listen?’ or ‘How was that for you?’ Most people are glad to be asked outright."
          goal: { title: "Ask someone what they need from me", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Reads familiar faces"
        meaning: "You pick up people’s feelings fairly well, especially when you are at ease."
        motifs: [swans, reeds]
        insight:
          title: "The signal drops when you’re nervous"
          body: "With people you know, a single ‘hello’ tells you what sort of day they’ve had. Among strangers, or when you want to impress, your attention swings round to your own performance. You miss things then because you are busy, with the skill itself quite intact."
        action:
          title: "Spend the first minute watching"
          body: "On joining a group, give yourself a small piece of research before you contribute. Who looks tired, who is itching to speak, who keeps being glanced at? It tells you how to pitch things, and takes your mind off yourself."
          goal: { title: "Read the room before I speak", category: social, perWeek: 2 }
      - id: high
        from: 4
        label: "Tuned to the room"
        meaning: "You readily sense what is going on between people and respond with tact."
        motifs: [bridge, heron]
        insight:
          title: "Work that nobody sees"
          body: "You change the subject just before it gets painful, and find a question for the guest who has gone quiet. When it’s done well, everyone simply thinks the evening went nicely. No wonder you sometimes come home from a party feeling as though you’d been on shift."
        action:
          title: "Test one of your readings"
          body: "Being right often makes it easy to stop checking. In private, offer an impression as a question: ‘You seemed a bit flat earlier. Have I got that wrong?’ Believe the answer. The occasional miss will teach you more than the hits."
          goal: { title: "Check an impression by asking", category: social, perWeek: 1 }

  - key: teamwork
    name: "Teamwork"
    description: "Pulling your weight in a group and caring how the whole of it does."
    direction: higher-better
    group: "Justice"
    bands:
      - id: low
        from: 1
        label: "Happiest working solo"
        meaning: "You give your best to things you can do by yourself."
        motifs: [boat, heron]
        insight:
          title: "‘Now get into groups’"
          body: "Your heart may have been sinking at those words since school. Alone, you know what’s been done and how well. In a group you tend to drift to the edge, where others can mistake a liking for independence for not caring how things turn out."
        action:
          title: "Claim a piece you can do alone"
          body: "In the next shared effort, speak early and volunteer for a self-contained part, such as the booking or the figures. Then send the others one unprompted update. You get to work your way, and they get to feel you’re with them."
          goal: { title: "Take on my piece of a shared job", category: career, perWeek: 1 }
      - id: middle
        from: 3
        label: "Does a fair share"
        meaning: "You do your part in a group, and give more when others do too."
        motifs: [windmill, bridge]
        insight:
          title: "You match the going rate"
          body: "In a keen team you’re keen, and in a half-hearted one you see no reason to be the mug. That protects you from being used. Since most of the others are matching too, a whole group can sit waiting for someone to set a better rate."
        action:
          title: "Go first, once"
          body: "Do one small job that belongs to everybody and therefore to nobody, and do it cheerfully where it can be seen. Then watch for a week to see whether anyone follows. If they don’t, you have lost only ten minutes."
          goal: { title: "Do one job that belongs to nobody", category: social, perWeek: 1 }
      - id: high
        from: 4.25
        label: "One of the crew"
        meaning: "You commit yourself to the groups you are in and put their success first."
        motifs: [birds, campfire]
        insight:
          title: "You say ‘we’ without thinking"
          body: "A shared win pleases you more than a solo one, and you’ll turn out in the rain because the others are expecting you. Groups run on people like this. They can also come to lean on you so evenly that nobody sees how much you’re covering."
        action:
          title: "Make the hidden work visible"
          body: "At the end of a joint effort, name aloud the unglamorous things that people did to make it happen. Include one of your own, in the same tone. Teams share the load better once they can see all of it."
          goal: { title: "Credit the unseen work in my group", category: career, perWeek: 1 }

  - key: fairness
    name: "Fairness"
    description: "Holding everyone to the same standard, whatever you feel about them."
    direction: higher-better
    group: "Justice"
    bands:
      - id: low
        from: 1
        label: "Backs your own people"
        meaning: "Loyalty and liking weigh more with you than treating everyone alike."
        motifs: [campfire, swans]
        insight:
          title: "Friends get the backstory"
          body: "When someone you love is late, they’ve had a hard week. When someone you dislike is late, it’s typical. Your own people know that you are on their side, which is precious to them. Those outside the circle may be meeting a tougher judge than you realise."
        action:
          title: "Swap the names"
          body: "Before you react to something that an irritating person has done, replay it with your best friend in the role. Whatever you would say to the friend, use that as your starting point, and adjust only for the facts."
          goal: { title: "Judge someone as I would a friend", category: social, perWeek: 2 }
      - id: middle
        from: 3
        label: "Fair on reflection"
        meaning: "You aim to be even-handed, and manage it best when you stop to think."
        motifs: [bridge, cairn]
        insight:
          title: "Unfairness by default"
          body: "Put a decision squarely in front of you and you’ll be just. It’s the things nobody decided that slip by: the same person always clears up, and the loudest one always chooses the film. Arrangements that happen to suit us are remarkably hard to see."
        action:
          title: "Count one thing for a week"
          body: "Keep a private tally of something shared, such as who drives, who takes the notes or who gets interrupted. If the count comes out lopsided in your favour, even it up yourself without waiting for a complaint."
          goal: { title: "Even up one lopsided arrangement", category: social, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Even-handed with everyone"
        meaning: "You apply the same standards to friends, strangers and yourself."
        motifs: [cairn, lighthouse]
        insight:
          title: "Trusted to cut the cake"
          body: "You will defend someone you can’t stand if they happen to be in the right, and tell a friend when they aren’t. People accept your decisions even when they lose. A queue-jumper, on the other hand, can bother you for longer than the delay ever did."
        action:
          title: "Look for where equal isn’t fair"
          body: "Find one arrangement that treats everybody the same and lands harder on somebody, like an evenly split bill or an early meeting. Ask that person privately how it works for them, and suggest an adjustment if they would like one."
          goal: { title: "Ask who an equal rule is hard on", category: social, perWeek: 1 }

  - key: leadership
    name: "Leadership"
    description: "Getting a group organised and keeping its members on good terms."
    direction: higher-better
    group: "Justice"
    bands:
      - id: low
        from: 1
        label: "Happy to let others steer"
        meaning: "You prefer contributing to a group over directing it."
        motifs: [reeds, boat]
        insight:
          title: "Studying the table"
          body: "When somebody asks who would like to be in charge, you find something to look at. Every group needs people who don’t want the wheel. It only costs you on the days when you can see exactly what should happen, and have to watch it not happening."
        action:
          title: "Lead for one message"
          body: "When a group chat is going round in circles, post a time and a place and ask who’s in. That is the whole job. Notice how often people are simply relieved, and that nobody expects you to run things for ever after."
          goal: { title: "Propose one concrete plan", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Steps up if needed"
        meaning: "You can take charge when a group needs it, without seeking the role."
        motifs: [path, bridge]
        insight:
          title: "After a decent pause"
          body: "You wait to see if anyone else will, and then you say ‘All right, shall I?’ People often like being led by someone who didn’t grab at it. Feeling unappointed, though, you may be shy of handing out tasks and end up doing most of them yourself."
        action:
          title: "Ask a person by name"
          body: "Replace ‘Could somebody…’ with a name, a task and a reason: ‘Sam, would you do the route? You know the area.’ It feels bossier than it sounds. Most people would prefer being chosen to being vaguely appealed to."
          goal: { title: "Hand one task to a named person", category: career, perWeek: 2 }
      - id: high
        from: 4
        label: "Brings people along"
        meaning: "You readily organise people and get the best from them."
        motifs: [lighthouse, birds]
        insight:
          title: "Already casting the parts"
          body: "When a plan falls through, there’s a pause and people look at you. You are already working out who would be good at what. It gets things done, and it can happen so fast that a slower starter never finds out that they could have led too."
        action:
          title: "Give away the wheel"
          body: "Invite someone who rarely leads to run a small thing, and be their most cooperative follower. Let them do it differently from you. Afterwards, tell them one thing that worked, and keep the improvements unless they ask."
          goal: { title: "Let someone else lead, and back them", category: career, perWeek: 1 }

  - key: forgiveness
    name: "Forgiveness"
    description: "Letting go of resentment after everyday wrongs. It never requires you to excuse harm or to go back to it."
    direction: higher-better
    group: "Moderation"
    bands:
      - id: low
        from: 1
        label: "Remembers a wrong"
        meaning: "Hurts stay with you, and you are slow to give second chances."
        motifs: [lighthouse, cabin]
        insight:
          title: "Word for word, years later"
          body: "You can still quote the remark, and it still has heat in it. A long memory guards you against being hurt the same way twice, and some things needn’t be forgiven at all. The smaller grievances take up room, though, and you are the one who houses them."
        action:
          title: "Retire the smallest grudge"
          body: "Leave the serious wounds alone and find a trivial one, like the unreturned dish. Think of one ordinary reason why a person might have done that. When it next comes to mind, tell yourself ‘I’ve closed that one.’ They never need to know."
          goal: { title: "Let one small grievance rest", category: mind, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Forgives in time"
        meaning: "You let most things go eventually, especially after an apology."
        motifs: [stepping-stones, bridge]
        insight:
          title: "Forgiven, but kept on file"
          body: "A proper apology goes a long way with you. Without one, you carry on politely and believe you’re over it, until the next disagreement, when the old matter turns out to be right to hand. Often what lingers is that nobody ever acknowledged the hurt."
        action:
          title: "Write the apology you were owed"
          body: "For a minor hurt that still niggles, draft the three sentences you wish they had said. Don’t send it. Seeing exactly what you needed to hear can loosen the thing, or show you what to ask for if you ever choose to."
          goal: { title: "Name a small hurt and set it down", category: mind, perWeek: 1 }
      - id: high
        from: 4
        label: "Wipes the slate clean"
        meaning: "You let go of resentment readily and allow people to start again."
        motifs: [bridge, wildflowers]
        insight:
          title: "You forget you were cross"
          body: "Someone apologises for last month and you have to be reminded what happened. You tend to see a bad moment as a small part of a person, so people can admit things to you. The risk is that with each slate wiped, a pattern is harder to spot."
        action:
          title: "Forgive, and keep the lesson"
          body: "If the same let-down keeps recurring, keep your goodwill and change one arrangement. Stop lending the thing, or meet where waiting is pleasant. Bearing no grudge and trusting someone again are separate decisions, and you may make them differently."
          goal: { title: "Pair forgiveness with a clear limit", category: social, perWeek: 1 }

  - key: humility
    name: "Humility"
    description: "Seeing yourself in proportion, and leaving room for others to shine."
    direction: higher-better
    group: "Moderation"
    bands:
      - id: low
        from: 1
        label: "Likes credit where it’s due"
        meaning: "You like your abilities and successes to be known."
        motifs: [balloon, waterfall]
        insight:
          title: "That reminds you of your own story"
          body: "You see no point in hiding what you’re good at, and it has probably opened doors. While someone describes their triumph, though, you may already be lining up yours. It’s meant as joining in, and from the other side it can feel like being overtaken."
        action:
          title: "Stay in their story"
          body: "When a person tells you about something they did, ask two questions about it before mentioning anything of your own. If the moment for your story passes, let it go, and see whether you feel any less liked."
          goal: { title: "Ask two questions before my story", category: social, perWeek: 3 }
      - id: middle
        from: 2.75
        label: "Modest, and glad of credit"
        meaning: "You don’t push yourself forward much, though recognition matters to you."
        motifs: [reeds, lantern]
        insight:
          title: "Waving praise away, slowly"
          body: "You tell people it was no trouble, and may still hope that they guess how much it was. Nearly everyone wants their effort seen, and there’s no vanity in that. It only gets uncomfortable when the wish has to go about in disguise, as hints, or as reluctance to admit what you don’t know."
        action:
          title: "Be exactly your own size"
          body: "Practise two plain sentences this week. When praised, say ‘Thank you, I worked hard on it.’ When lost, say ‘I don’t know, can you show me?’ Both are humble, since each gives an accurate report and then moves on."
          goal: { title: "Own a success or a gap plainly", category: growth, perWeek: 2 }
      - id: high
        from: 4
        label: "No need for the spotlight"
        meaning: "You are content to let your actions speak, and ready to learn from anyone."
        motifs: [heron, tree]
        insight:
          title: "People find out by accident"
          body: "Friends can know you for years before someone else mentions the impressive thing you once did. Needing little applause leaves you free to listen and to be corrected. Where chances go to those who speak up, however, people can’t choose you for skills they’ve never heard about."
        action:
          title: "Offer it as information"
          body: "When something comes up that you’re good at, say so in the spirit of giving directions: ‘I’ve done a fair bit of that, if it would help.’ It’s a service to whoever needs the skill, and you can go straight back to listening."
          goal: { title: "Mention a skill that could help", category: career, perWeek: 1 }

  - key: prudence
    name: "Prudence"
    description: "Thinking ahead, so as to avoid doing what you would later regret."
    direction: higher-better
    group: "Moderation"
    bands:
      - id: low
        from: 1
        label: "Leaps, then looks"
        meaning: "You tend to act first and deal with the consequences as they come."
        motifs: [waterfall, boat]
        insight:
          title: "It makes a good story afterwards"
          body: "You’ve said yes to things that careful people are still researching, and some were the best decisions of your life. You have also become rather good at getting out of scrapes. The bill tends to come as late fees, double bookings and messages you would like back."
        action:
          title: "Ask whether it can be undone"
          body: "Keep your speed for anything reversible. When a choice can’t be taken back, such as a signature, a large payment or an angry message, leave it until after breakfast tomorrow. A really good leap will still be there in the morning."
          goal: { title: "Sleep on one hard-to-undo choice", category: mind, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Careful with big things"
        meaning: "You think ahead about major choices and take smaller ones as they come."
        motifs: [path, jetty]
        insight:
          title: "Caught out by the little yeses"
          body: "You would never sign a lease without reading it. What trips you is the casual agreement to something three weeks off, when the diary looks empty and you imagine being less tired. No single one was a risk, and then they all arrive together."
        action:
          title: "Pretend it’s tomorrow"
          body: "Before agreeing to anything in the distance, ask whether you’d want to do it if it were tomorrow, with the week you are having now. That future week will be just as full by the time you reach it."
          goal: { title: "Before a yes, imagine it is tomorrow", category: mind, perWeek: 2 }
      - id: high
        from: 4
        label: "Thinks two steps ahead"
        meaning: "You consider consequences and seldom do things that you regret."
        motifs: [cairn, heron]
        insight:
          title: "Your successes are invisible"
          body: "The missed connection, the debt and the falling-out never happened, because you saw them coming. Nobody gets thanked for that. Your foresight is so good at pricing what could go wrong that it may sometimes leave out the cost of not going at all."
        action:
          title: "Plan a small adventure"
          body: "Put your carefulness to work for something you want. Set aside an amount of time or money that you could lose without harm, then spend it on a thing with an uncertain outcome. With the downside already covered, you’re free to enjoy it."
          goal: { title: "Take one small, affordable chance", category: growth, perWeek: 1 }

  - key: self-regulation
    name: "Self-regulation"
    description: "Managing your habits, appetites and reactions in line with what you intend."
    direction: higher-better
    group: "Moderation"
    bands:
      - id: low
        from: 1
        label: "Led by the moment"
        meaning: "What you feel like now often wins over what you had planned."
        motifs: [stepping-stones, reeds]
        insight:
          title: "Morning you makes the rules"
          body: "Evening you was not consulted, and has the remote control. It’s easy to read this as weak will. Yet people who look disciplined are often just meeting fewer temptations, because of how their homes and days are laid out, and that part can be copied."
        action:
          title: "Rearrange the room"
          body: "Make one temptation slightly more of a bother and one good habit slightly less. Charge the phone in the hall, and leave the book on the pillow. Set it up early in the day, while you still agree with the plan."
          goal: { title: "Set up my evening in advance", category: body, perWeek: 4 }
      - id: middle
        from: 2.5
        label: "Steady while routine holds"
        meaning: "You keep to your intentions in normal weeks, and slip when tired or disrupted."
        motifs: [windmill, reeds]
        insight:
          title: "Undone by a long weekend"
          body: "You can keep a good habit going for weeks. Then comes a cold or a visitor, and somehow it’s a month later. The missed day itself does almost no harm. What costs you is the feeling that the run is spoiled and may as well wait for Monday."
        action:
          title: "Have a way back in"
          body: "Decide now on a two-minute version of your habit, to be used the day after any lapse: one stretch, one page, one glass of water. Do no catching up and no penance. Restarting quickly is the skill worth having."
          goal: { title: "Do my habit, even the tiny version", category: body, perWeek: 5 }
      - id: high
        from: 3.75
        label: "Keeps to good intentions"
        meaning: "You do what you intended, whatever you happen to feel like."
        motifs: [cairn, tree]
        insight:
          title: "It isn’t up for discussion"
          body: "Once you’ve decided on the early start or the one biscuit, you don’t reopen negotiations. Others call it willpower, though from inside it may just feel like peace and quiet. Now and then a rule outlives its reason, and you keep it through an evening that deserved an exception."
        action:
          title: "Make an exception on purpose"
          body: "When something good clashes with a minor routine this week, such as a late conversation or a sunny morning, choose the good thing deliberately. Pick up as normal the next day. Leave alone any rule that protects your health or recovery."
          goal: { title: "Bend a routine for something good", category: growth, perWeek: 1 }

  - key: beauty
    name: "Appreciation of beauty"
    description: "Noticing and being moved by beauty, skill and goodness."
    direction: higher-better
    group: "Meaning"
    bands:
      - id: low
        from: 1
        label: "An eye for what works"
        meaning: "You notice whether things do their job more than whether they are beautiful."
        motifs: [windmill, path]
        insight:
          title: "First to reach the gallery café"
          body: "Standing in front of something and waiting to be moved has never done much for you. Beauty comes in more forms than the official ones, though. A perfectly weighted pass, a neat bit of wiring or a lorry reversed in one go may be closer to your kind."
        action:
          title: "Watch a master of something you know"
          body: "Find a few minutes of someone superb at a thing you have tried yourself. Since you know how hard it is, you’ll see what others miss. Replay the best moment once, and notice that small urge to say ‘Oh, nice.’"
          goal: { title: "Watch something done superbly", category: mind, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Stops for the spectacular"
        meaning: "Striking beauty or skill moves you, while quieter kinds may pass you by."
        motifs: [waterfall, jetty]
        insight:
          title: "Photographed, then forgotten"
          body: "A blazing sky will get you to the window, and quite possibly to your camera. Then it’s dealt with and you move on. Quieter things take longer than a glance to start working, and so they rarely get the chance to show you what they have."
        action:
          title: "Outlast the first glance"
          body: "Give two full minutes to something only moderately lovely, like a leaf, a doorway or a piece of music you half know. You’ll feel finished after ten seconds. Carry on, and see what turns up on the other side of that."
          goal: { title: "Look at one thing for two minutes", category: mind, perWeek: 3 }
      - id: high
        from: 4.25
        label: "An eye for the wonderful"
        meaning: "Beauty, skill and goodness catch your attention and move you deeply."
        motifs: [wildflowers, heron]
        insight:
          title: "Always a few steps behind"
          body: "Walking companions are used to turning round and finding you gazing at some light on a wall. A good sentence or a stranger’s decency can bring a lump to your throat. Drab surroundings wear on you in equal measure, more than other people may understand."
        action:
          title: "Tell the maker"
          body: "When something made by a person moves you, let that person know which detail did it. Try the neighbour with the front garden or the baker with the lattice crust. A lot of careful work is done in the belief that nobody will notice."
          goal: { title: "Praise a detail in someone’s work", category: social, perWeek: 1 }

  - key: gratitude
    name: "Gratitude"
    description: "Noticing the good that comes to you, and giving thanks for it."
    direction: higher-better
    group: "Meaning"
    bands:
      - id: low
        from: 1
        label: "Sees what’s still missing"
        meaning: "Your attention goes to what is lacking more than to what you have been given."
        motifs: [lantern, stepping-stones]
        insight:
          title: "You only feel the headwind"
          body: "Any cyclist knows that a wind against you is felt every second, while one behind you is forgotten in a minute. If life has been pushing back lately, being told to count your blessings can grate. The difficulties are real, and some unnoticed help may be real as well."
        action:
          title: "Find one person behind your day"
          body: "Each evening, identify somebody whose effort made today slightly easier, even if they were paid for it: the driver who waited, whoever refilled the kettle. You don’t have to feel anything in particular. Just get the facts straight."
          goal: { title: "Name one person who helped today", category: mind, perWeek: 4 }
      - id: middle
        from: 3
        label: "Thankful when reminded"
        meaning: "You feel grateful when something prompts you, and don’t always say so."
        motifs: [jetty, birds]
        insight:
          title: "The thanks that never got posted"
          body: "There is probably a teacher, a friend or a former boss whom you think of warmly and have never told. You meant to, and then it seemed too late, or too hard to word. People who receive such messages hardly ever mind about the delay or the wording."
        action:
          title: "Send an overdue thank-you"
          body: "In four sentences, tell someone what they did, when it was, what it changed and that you still think of it. Don’t polish it. Send it before the end of the day, and make clear that no reply is needed."
          goal: { title: "Send one overdue thank-you", category: social, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Takes nothing for granted"
        meaning: "You often feel fortunate, and you let people know what they have given you."
        motifs: [wildflowers, campfire]
        insight:
          title: "You keep feeling lucky"
          body: "A hot shower, a lift home, a friend who remembered: to you these arrive as gifts, and people like doing things for you because it so plainly lands. On a bad day, though, ‘I’ve no right to complain’ can hurry you past a trouble that needed attention."
        action:
          title: "Thank the quality behind the deed"
          body: "Go one step past thanking someone for what they did, and tell them what it shows about them: ‘You always spot when I’m flagging.’ Save it for a person whose help is so regular that others have stopped seeing it."
          goal: { title: "Thank someone for who they are", category: love, perWeek: 2 }

  - key: hope
    name: "Hope"
    description: "Expecting that things can turn out well, and working to bring that about."
    direction: higher-better
    group: "Meaning"
    bands:
      - id: low
        from: 1
        label: "Wary of high hopes"
        meaning: "You tend not to count on things turning out well."
        motifs: [lantern, cabin]
        insight:
          title: "Disappointed in advance"
          body: "Expecting little can feel like insurance, particularly if you have been let down before. The premiums are high, though: you feel the loss beforehand, and may not apply, ask or book at all. If the future looks blank most days, that’s worth sharing with a doctor or counsellor."
        action:
          title: "Hope for something by Friday"
          body: "Choose a small thing you would like to happen this week and think of two separate ways to bring it about. Start on the first. You needn’t feel optimistic, because having a second route does much the same job."
          goal: { title: "Find two routes to one small wish", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Hopeful, fingers crossed"
        meaning: "You are hopeful while you can see a way forward, and less so when it is blocked."
        motifs: [path, lantern]
        insight:
          title: "Buoyant until the first no"
          body: "You set out believing that it could work. Then comes a rejection or a silence, and you quietly start telling people you weren’t that bothered. Your hope tends to be fastened to one particular plan, so when that plan sinks it takes the whole wish down with it."
        action:
          title: "Expect the obstacle"
          body: "Picture something you want, then the likeliest thing to get in its way. Decide today what you’ll do on the morning after that happens. When the setback comes it will feel like a stage of the plan, with the next step already waiting."
          goal: { title: "Plan for one likely obstacle", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Sees a way through"
        meaning: "You expect good things and keep finding routes towards them."
        motifs: [balloon, path]
        insight:
          title: "Already on to plan C"
          body: "While others are still looking at the closed door, you’re trying the windows. You treat bad spells as temporary, and because you keep going, you are often proved right. People borrow this from you, though someone freshly disappointed may need a day before they can use it."
        action:
          title: "Lend hope with evidence"
          body: "For a discouraged friend, skip the general cheer and remind them of a specific hard thing that you watched them get through. Then offer to help with the next small step. Hope is easier to accept when it comes with a receipt."
          goal: { title: "Remind someone what they got through", category: social, perWeek: 1 }

  - key: humour
    name: "Humour"
    description: "Seeing the funny side and sharing it."
    direction: higher-better
    group: "Meaning"
    bands:
      - id: low
        from: 1
        label: "Earnest at heart"
        meaning: "You tend to meet life seriously and leave the joking to others."
        motifs: [heron, tree]
        insight:
          title: "You answer the actual question"
          body: "While the banter flies, you may be waiting for the conversation to resume. People bring you the things they don’t want turned into a joke, and that is a kind of trust. Enjoying humour doesn’t require producing any, and every funny person needs someone to laugh."
        action:
          title: "Collect one absurdity"
          body: "Keep an eye out for one ridiculous thing a day: a baffling sign, a pompous pigeon, your own search for the glasses on your head. Pass it on to someone just as you found it. No punchline is required."
          goal: { title: "Spot and share something absurd", category: social, perWeek: 3 }
      - id: middle
        from: 3
        label: "Funny among friends"
        meaning: "Your playful side comes out when you are comfortable."
        motifs: [campfire, birds]
        insight:
          title: "‘I didn’t know you were funny’"
          body: "Certain people get you helpless with laughter, and others have never seen that side at all. Your humour needs a bit of safety, and is among the first things to go under strain. A week with no silliness in it is a useful early warning."
        action:
          title: "Tell it as a comedy"
          body: "Take a minor mishap from today and recount it to a friend for laughs, with the details lovingly exaggerated. You would probably have found it funny in a year anyway, so you may as well have the benefit now."
          goal: { title: "Turn a small mishap into a story", category: social, perWeek: 2 }
      - id: high
        from: 4.25
        label: "Brings the laughter"
        meaning: "You find what is funny in most situations and use it to lift people."
        motifs: [birds, waterfall]
        insight:
          title: "Good in a waiting room"
          body: "Delays, disasters and dull meetings are all more bearable with you there. You can let the pressure out of a room in one line. The joke comes so quickly that it sometimes gets in ahead of what you really felt, and people assume that you’re fine."
        action:
          title: "Deliver a laugh to order"
          body: "Think of someone who is ill, lonely or snowed under, and send them something tailored to their exact sense of humour. Follow it with one straight line, such as ‘Thinking of you, really.’ The two together do more than either alone."
          goal: { title: "Cheer up someone who needs it", category: social, perWeek: 2 }

  - key: spirituality
    name: "Spirituality"
    description: "Feeling part of something larger, and living by that, with or without a religion."
    direction: neutral
    group: "Meaning"
    bands:
      - id: low
        from: 1
        label: "Rooted in the here and now"
        meaning: "Spiritual belief and practice play little part in your life."
        motifs: [tree, windmill]
        insight:
          title: "This world is plenty"
          body: "Talk of higher purposes may leave you politely blank. You find what matters in people, work and things you can point to, and that is a complete way to live. What traditions do supply ready-made is a regular pause to take stock, which you have to arrange for yourself."
        action:
          title: "Keep a ritual with no creed"
          body: "Mark the end of each week in the same simple way, with a particular walk, a meal or ten minutes on the step. Use it to consider what was worth doing and who you’re glad of. You don’t have to believe anything."
          goal: { title: "Pause to take stock of the week", category: mind, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Open to something more"
        meaning: "You sometimes sense something larger, though it is not central to your days."
        motifs: [jetty, boat]
        insight:
          title: "At funerals and under stars"
          body: "There are moments when you feel sure there’s more to things, and you might light a candle without quite knowing who for. Then ordinary life resumes and the question goes back on its shelf. You may be more at home with the wondering than with anybody’s answer."
        action:
          title: "Visit the question on a weekday"
          body: "Spend ten minutes with something that has stirred that feeling before, whether it’s a poem, an empty place of worship or a stretch of shore. Go when nothing is wrong and nothing needs deciding, and see what it’s like then."
          goal: { title: "Ten quiet minutes with big questions", category: mind, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Anchored in the sacred"
        meaning: "A sense of something greater guides and steadies your daily life."
        motifs: [lantern, lighthouse]
        insight:
          title: "A larger story to stand in"
          body: "Your days sit inside something bigger, and it changes their scale. A setback is not the last word, and a small duty can be an act of devotion. There may be dry spells when you feel nothing much, which most traditions regard as part of the road."
        action:
          title: "Take it to the dullest hour"
          body: "Find the part of your week that feels furthest from anything sacred, perhaps the commute or the inbox. Begin it with a line, a breath or a blessing from your own practice, and let that shape how you treat the next person."
          goal: { title: "Begin a dull task with a quiet ritual", category: mind, perWeek: 3 }

items:
  - { scale: curiosity, text: "I go down side streets just to see what is there." }
  - { scale: kindness, text: "I spot that someone needs a hand before they ask." }
  - { scale: perseverance, text: "I keep at a job long after the fun has worn off." }
  - { scale: humour, text: "I can get people laughing on a dreary day." }
  - { scale: fairness, text: "I will side with someone who annoys me when they are in the right." }
  - { scale: prudence, text: "Before I agree to something, I think through what it will lead to." }
  - { scale: creativity, text: "When the right tool is missing, I invent something that will do." }
  - { scale: love, text: "I tell the people I am fond of what they mean to me." }
  - { scale: bravery, text: "I say what needs saying even when my heart is pounding." }
  - { scale: gratitude, text: "In the middle of an ordinary day, it strikes me how much I have been given." }
  - { scale: teamwork, text: "I take on dull jobs so that the whole group does well." }
  - { scale: forgiveness, text: "Once a quarrel is over, I stop holding it against the person." }
  - { scale: judgement, text: "I look for the best argument against my own opinion." }
  - { scale: zest, text: "I throw myself into even quite ordinary plans." }
  - { scale: social-intelligence, text: "I can tell when the mood in a room has shifted." }
  - { scale: beauty, text: "I stop what I am doing to look at lovely light." }
  - { scale: leadership, text: "When a group is dithering, I am the one who gets it moving." }
  - { scale: humility, text: "I am content for my good work to go unannounced." }
  - { scale: learning, text: "I study things in my free time purely for the pleasure of understanding them." }
  - { scale: honesty, text: "I own up to mistakes that nobody would have traced to me." }
  - { scale: hope, text: "When one route is blocked, I trust that I will find another." }
  - { scale: self-regulation, text: "When I have decided that I have had enough of a treat, I stop." }
  - { scale: perspective, text: "I can pick out the one thing that matters in a tangled situation." }
  - { scale: spirituality, text: "I feel that my life is part of something sacred or far greater than me." }

  - { scale: creativity, text: "Ideas for making or improving things pop into my head all day." }
  - { scale: forgiveness, text: "I go over old slights long after they happened.", reverse: true }
  - { scale: zest, text: "People catch my enthusiasm." }
  - { scale: teamwork, text: "I put in less effort when the result will belong to a group.", reverse: true }
  - { scale: beauty, text: "Seeing something done superbly gives me goosebumps." }
  - { scale: honesty, text: "I invent small excuses to get out of awkward spots.", reverse: true }
  - { scale: curiosity, text: "I end up asking people lots of questions about what they do." }
  - { scale: self-regulation, text: "My good intentions for the day have crumbled by the evening.", reverse: true }
  - { scale: love, text: "I let people who care about me comfort me." }
  - { scale: judgement, text: "I make up my mind before I have heard the whole story.", reverse: true }
  - { scale: hope, text: "I believe that some of my best days are still to come." }
  - { scale: leadership, text: "I am good at matching people to the jobs that suit them." }
  - { scale: perseverance, text: "I leave projects half done once they get difficult.", reverse: true }
  - { scale: spirituality, text: "I make time for prayer, contemplation or a ritual that matters to me." }
  - { scale: kindness, text: "I put myself out for people who cannot return the favour." }
  - { scale: humility, text: "I steer conversations round to things I have done well.", reverse: true }
  - { scale: perspective, text: "People come away from talking to me seeing their problem more clearly." }
  - { scale: bravery, text: "I back out of things that matter to me because they scare me.", reverse: true }
  - { scale: humour, text: "I see the comic side of a mishap while it is still happening." }
  - { scale: prudence, text: "I jump into things and discover the catch afterwards.", reverse: true }
  - { scale: learning, text: "I enjoy the slow climb from beginner to knowing a subject well." }
  - { scale: fairness, text: "I excuse things in my favourite people that I would criticise in others.", reverse: true }
  - { scale: gratitude, text: "I go back to tell people what a difference their help made." }
  - { scale: social-intelligence, text: "I find the right words to put a nervous person at ease." }

  - { scale: hope, text: "I assume that the things I want will fall through.", reverse: true }
  - { scale: judgement, text: "Good evidence can talk me out of something I was sure of." }
  - { scale: kindness, text: "When helping would be inconvenient, I leave it to someone else.", reverse: true }
  - { scale: self-regulation, text: "I keep up my routines on days when I am not in the mood." }
  - { scale: bravery, text: "I am willing to be the only person in the room who objects." }
  - { scale: beauty, text: "Scenery, music and art tend to leave me unmoved.", reverse: true }
  - { scale: teamwork, text: "Winning something together pleases me more than winning alone." }
  - { scale: creativity, text: "My mind goes blank when I am asked for a fresh idea.", reverse: true }
  - { scale: humility, text: "I happily take correction from someone younger or less experienced." }
  - { scale: zest, text: "I get through most days at half power.", reverse: true }
  - { scale: spirituality, text: "In hard times, I draw strength from a faith or spiritual outlook." }
  - { scale: social-intelligence, text: "Hints go over my head until somebody spells them out.", reverse: true }
  - { scale: prudence, text: "I leave a margin of time or money in case things go wrong." }
  - { scale: curiosity, text: "Things that have no bearing on my own life hold little interest for me.", reverse: true }
  - { scale: honesty, text: "If you ask what I think, you will get my real opinion." }
  - { scale: gratitude, text: "I forget people’s favours soon after they have done them.", reverse: true }
  - { scale: fairness, text: "When I share something out, I make sure the quiet people get their due." }
  - { scale: perspective, text: "I get so lost in details that I miss what is really at stake.", reverse: true }
  - { scale: forgiveness, text: "I can wish someone well after they have let me down." }
  - { scale: love, text: "I keep even my favourite people at arm’s length.", reverse: true }
  - { scale: perseverance, text: "After a failed attempt, I am soon back for another go." }
  - { scale: humour, text: "I stay serious when the people around me are being playful.", reverse: true }
  - { scale: leadership, text: "When I organise something, people are glad to sign up again." }
  - { scale: learning, text: "I learn only as much as I need to get by.", reverse: true }

  - { scale: honesty, text: "I tell a story as it happened, even when a tweak would flatter me." }
  - { scale: social-intelligence, text: "I can usually work out what is really behind someone’s sharp remark." }
  - { scale: spirituality, text: "Spiritual matters have little to do with how I live.", reverse: true }
  - { scale: creativity, text: "I combine things in ways that surprise people." }
  - { scale: fairness, text: "I turn down an advantage if it comes unfairly at someone else’s expense." }
  - { scale: self-regulation, text: "I can hold my tongue when I am itching to snap." }
  - { scale: beauty, text: "I take the longer route because it is lovelier." }
  - { scale: leadership, text: "I keep my head down when someone is needed to take charge.", reverse: true }
  - { scale: learning, text: "When a topic grabs me, I work through everything I can find on it." }
  - { scale: zest, text: "I have an appetite for the day once I am up." }
  - { scale: forgiveness, text: "One thoughtless act is enough for me to write someone off.", reverse: true }
  - { scale: kindness, text: "I think up little ways to brighten someone’s day." }
  - { scale: judgement, text: "I check where a claim came from before I repeat it." }
  - { scale: humour, text: "I slip bits of silliness into everyday conversations." }
  - { scale: perseverance, text: "I finish the last fiddly part of a task, however tedious it is." }
  - { scale: humility, text: "It bothers me when someone else is the most admired person in the room.", reverse: true }
  - { scale: teamwork, text: "I get behind a group’s plan even when my own idea lost." }
  - { scale: curiosity, text: "When I come across something unfamiliar, I have to find out what it is." }
  - { scale: gratitude, text: "Small kindnesses, like a saved seat, leave me feeling thankful for hours." }
  - { scale: bravery, text: "I step in when someone is being picked on." }
  - { scale: prudence, text: "I pass up tempting ideas that I would probably regret later." }
  - { scale: perspective, text: "I can tell which of today’s troubles will still matter in five years." }
  - { scale: love, text: "The way I greet people dear to me shows that I have missed them." }
  - { scale: hope, text: "In a bad patch, I keep making plans for better times." }
