id: life-satisfaction
version: 1
revision: 1
title: "Life satisfaction"
area: positive
access: premium
icon: cafe
minutes: 4
scoring: mean
lead: total
purpose: "Your own verdict on your life as a whole, and on seven parts of it, from health and home comforts to the years ahead."
audience: "Any adult."
instructions: "Step back from today’s mood and look at your life as it stands. Judge it by your own standards, whatever anyone else thinks it should look like."
prompt: "As my life stands now…"
answers:
  scale: likert7
  labels: ["Strongly disagree", "Disagree", "Slightly disagree", "In between", "Slightly agree", "Agree", "Strongly agree"]

evidence:
  level: research-based
  model: "Life satisfaction · Diener and others, 1985"
  measures: "How you judge your life overall, and how content you are with seven parts of it."
  origin: "We wrote these questions ourselves. The overall scale follows Ed Diener’s work on life satisfaction, and the seven parts follow Robert Cummins’s work on personal wellbeing."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Your overall score comes from five questions of its own, so it can differ from the seven parts. Only you know how much each part weighs."
    - "Satisfaction depends on income, health, safety and luck as well as outlook. A low score can be an accurate reading of a hard situation."
    - "Recent events can colour your answers, and cultures differ in how readily people call themselves satisfied."
    - "The bands are descriptions that we chose, and are not tested cut-offs."
  sources:
    - citation: "Diener, Emmons, Larsen & Griffin (1985). The Satisfaction With Life Scale. Journal of Personality Assessment, 49, 71–75."
      url: "https://doi.org/10.1207/s15327752jpa4901_13"
    - citation: "Cummins, Eckersley, Pallant, van Vugt & Misajon (2003). Developing a national index of subjective wellbeing: the Australian Unity Wellbeing Index. Social Indicators Research, 64, 159–190."
      url: "https://scholar.google.com/scholar?q=%22Developing+a+national+index+of+subjective+wellbeing%22"

scales:
  - key: total
    name: "Life as a whole"
    description: "Your overall judgement of your life, by your own standards."
    direction: higher-better
    bands:
      - id: very-low
        from: 1
        label: "Life feels hard right now"
        meaning: "Your life is a long way from what you want at present, and that is a lot to bear alone."
        motifs: [lantern, cabin]
        support: distress
        insight:
          title: "A chapter can look like the book"
          body: "When several things are wrong at once, they blur into a single verdict, and even ‘How are you?’ gets hard to answer. The unhappiness is real and usually has reasons. It also tends to make itself look permanent, though people’s view of their lives does change."
        action:
          title: "Borrow a second pair of eyes"
          body: "Ask a trusted friend, a doctor or a counsellor to sit with you and help split ‘everything’ into separate problems. Then choose the smallest together. If life ever feels not worth going on with, contact a support line straight away."
          goal: { title: "Talk with someone on my side", category: social, perWeek: 1 }
      - id: low
        from: 2.2
        label: "Wanting more from life"
        meaning: "In some important ways, your life falls short of what you hoped for."
        motifs: [stepping-stones, lantern]
        insight:
          title: "The life you thought you’d have"
          body: "Other people’s good news may come with a small sting at the moment, and birthdays can feel like inspections. You’re living beside a picture of how things were meant to go. Some of that picture is still worth pursuing, and some may never have been yours."
        action:
          title: "Imagine one notch better"
          body: "Picture an ordinary Wednesday in a life only slightly better than this one. What is different by lunchtime? Take one detail that is within your reach, perhaps who you speak to or how the morning starts, and try it this Wednesday."
          goal: { title: "Try one detail of a better day", category: growth, perWeek: 1 }
      - id: middle
        from: 3.9
        label: "Content in some ways"
        meaning: "A fair amount of your life suits you, and there are parts you would change."
        motifs: [path, tree]
        insight:
          title: "Good, with an ‘if only’"
          body: "Ask yourself how life is and the answer probably has a ‘but’ in the middle. What follows the ‘but’ is often the same thing it was last year. Because the rest works well enough, that part never becomes urgent, and so it waits."
        action:
          title: "Give the ‘if only’ an appointment"
          body: "Of the seven parts of life in this test, find the one you would most like to raise. Book it twenty minutes a week, as you would a dentist. Use the first session just to find out what your options are."
          goal: { title: "Twenty minutes on a wanted change", category: growth, perWeek: 1 }
      - id: high
        from: 5.6
        label: "Glad of the life you have"
        meaning: "By your own standards, your life is going very well."
        motifs: [wildflowers, campfire]
        insight:
          title: "Happy to come home"
          body: "You can admire someone else’s kitchen or career without wanting to trade. At the end of a holiday, part of you is pleased to get back. Your life has its problems like any other, but on the whole they belong to things you would choose again."
        action:
          title: "Picture the near miss"
          body: "Take one of the best things in your life and trace how easily it might not have happened: the invitation you nearly declined, the advert you nearly missed. Spend a minute in that other life, then go and enjoy the real one."
          goal: { title: "Recall a lucky turn in my life", category: mind, perWeek: 1 }

  - key: living-standard
    name: "Standard of living"
    description: "How content you are with your home, your things and what you can afford."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Going without too often"
        meaning: "Your home or income is not giving you the everyday comfort you want."
        motifs: [cabin, stepping-stones]
        insight:
          title: "The arithmetic never stops"
          body: "Making do takes up room in your head. You add up the basket as you shop, work around the broken thing and invent reasons to miss outings. Being unhappy with that is a fair response to it, and says nothing about how grateful or capable you are."
        action:
          title: "Find out what you could claim"
          body: "Spend a quarter of an hour checking one possible source of help: a cheaper tariff, a benefit, a repair that your landlord owes you. A free, independent advice service can do the checking with you. The rules are confusing, and asking costs nothing."
          goal: { title: "Check one saving or entitlement", category: career, perWeek: 1 }
      - id: middle
        from: 3.8
        label: "Comfortable up to a point"
        meaning: "Your living conditions are acceptable to you, with some compromises that you notice."
        motifs: [windmill, cabin]
        insight:
          title: "It’s the daily niggles"
          body: "Most of what you need is there, and the next level up stays in plain view. Oddly, the large things you lack may bother you less than the small ones you meet each morning, like the dribbling shower or the chair that hurts your back."
        action:
          title: "Fix what you touch most"
          body: "Walk through your usual morning and spot the first object that makes you sigh. Mend it, move it or find a cheap replacement. An improvement that you meet every day gives back far more than its size suggests."
          goal: { title: "Fix one niggle at home", category: growth, perWeek: 1 }
      - id: high
        from: 5.6
        label: "Content with what you have"
        meaning: "You are happy with your home comforts and what you can afford."
        motifs: [cabin, wildflowers]
        insight:
          title: "Wants and means in step"
          body: "Whether you have a lot or need little, the two roughly match. You can look in a shop window and walk on unbothered. Comfort does have a way of turning invisible, however, as last year’s treat becomes this year’s ordinary Tuesday."
        action:
          title: "Let a treat be a treat again"
          body: "Skip one routine luxury for a few days, such as the bought coffee or the taxi, then have it with your full attention. If you like, pass what you saved to someone who is having a leaner month."
          goal: { title: "Pause a treat, then savour it", category: mind, perWeek: 1 }

  - key: health
    name: "Health"
    description: "How content you are with your health and with what it lets you do."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Health weighs on you"
        meaning: "Your health is taking more from your life than you can be content with."
        motifs: [jetty, lantern]
        insight:
          title: "Plans made in pencil"
          body: "Every invitation gets a silent ‘if I’m up to it’. Besides the symptoms themselves, there may be grief for things you used to do without thinking, and the bother of explaining it all. Other people often see only the days when you made it out."
        action:
          title: "Rescue the heart of something"
          body: "Think of an activity that your health has made difficult, and ask what you loved in it. If it was the fresh air, the music or the company, find a version that you can manage seated, for less time or closer to home. Tell your doctor what you miss, too, in case more can be done."
          goal: { title: "Do a gentle version of what I miss", category: body, perWeek: 2 }
      - id: middle
        from: 3.8
        label: "Well enough, with niggles"
        meaning: "Your health is acceptable to you, though some things about it bother you."
        motifs: [reeds, path]
        insight:
          title: "The things you work around"
          body: "Perhaps you take the stairs a certain way, or have come to expect the afternoon slump. A complaint that never gets bad enough to stop you can stay for years, quietly trimming your choices, until you forget that it wasn’t always so."
        action:
          title: "Attend to the oldest niggle"
          body: "Which health matter have you been meaning to see to for longest? Move it on by one step today. Ring for the appointment, find the exercises you were given, or start noting when it happens so that you can describe it."
          goal: { title: "Take one step on a health niggle", category: body, perWeek: 1 }
      - id: high
        from: 5.6
        label: "At peace with your health"
        meaning: "Your health lets you live in a way that you are happy with."
        motifs: [waterfall, boat]
        insight:
          title: "Well enough for what you love"
          body: "Being content with your health doesn’t require a perfect body. It means that yours, with whatever quirks or conditions it has, lets you get on with the life you want. When you plan a weekend, your first question is simply what would be fun."
        action:
          title: "Move for the pleasure of it"
          body: "Do something physical this week with nothing counting your steps or minutes. Dance in the kitchen, swim, dig, take the long way along the river. Activity that you enjoy for itself is the kind you’re likeliest to keep."
          goal: { title: "Move just for fun", category: body, perWeek: 2 }

  - key: achieving
    name: "What you are achieving"
    description: "How content you are with what you are making of your time and abilities, in or out of paid work."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "More in you to give"
        meaning: "You feel that your time and abilities are not adding up to what they could."
        motifs: [lantern, balloon]
        insight:
          title: "Behind on whose schedule?"
          body: "‘So what are you up to these days?’ may be your least favourite question. It’s painful to have abilities with nowhere to put them. But the timetable you’re measuring against was probably drawn up before you knew what you would have to deal with."
        action:
          title: "Put one ability back to work"
          body: "Name something you’re good at that your present life never asks for. Give it a tiny job with a visible end: one page, one repair, one person shown how. It doesn’t have to lead anywhere to remind you that it’s still there."
          goal: { title: "Use a skill that has been idle", category: career, perWeek: 2 }
      - id: middle
        from: 3.8
        label: "Partway to proud"
        meaning: "You are pleased with some of what you have done, and restless about the rest."
        motifs: [cairn, path]
        insight:
          title: "The view from halfway"
          body: "You can point to things you’ve done well, yet your eye goes to the distance remaining. Skills you once longed for now feel too ordinary to count. Meanwhile the project that would make you proudest may keep losing out to those with deadlines."
        action:
          title: "Serve your own aim first"
          body: "Twice this week, give the first twenty minutes of your free or working time to the aim that nobody is chasing you for. Do it before opening any messages. Other people’s requests will get done regardless, because they come with reminders."
          goal: { title: "Start the day with my own project", category: career, perWeek: 2 }
      - id: high
        from: 5.6
        label: "Proud of what you’ve built"
        meaning: "You feel that your efforts and abilities are going to good use."
        motifs: [windmill, lighthouse]
        insight:
          title: "Less to prove"
          body: "What you spend your days on adds up to something you respect, be it a career, a family or a garden. That tends to make other people’s successes easier to enjoy. You also know things now that would have saved your younger self a lot of trouble."
        action:
          title: "Hand down a shortcut"
          body: "Offer ten minutes to someone who is a few steps behind you on a similar road. Ask where they’re stuck before you advise, and include one of your own wrong turns. That is usually the part people most need to hear."
          goal: { title: "Help someone who is starting out", category: social, perWeek: 1 }

  - key: relationships
    name: "Close relationships"
    description: "How content you are with the closeness in your life, whether with friends, family or a partner."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Longing for closer ties"
        meaning: "Your relationships are not giving you the closeness or care that you want."
        motifs: [campfire, lantern]
        insight:
          title: "Two ways to go short"
          body: "You might have too few people, or you might have people and still feel unseen among them. The second can be harder to admit, since from outside nothing is missing. Either way, it tends to ache most at weekends, or when you have news."
        action:
          title: "Go where it’s already a bit warm"
          body: "Think of whoever leaves you feeling a little better, even if you barely know them. Suggest something brief and easy, like a coffee or walking the same way home. Put your effort there for now, and let the difficult relationships wait."
          goal: { title: "Seek out someone easy to be with", category: social, perWeek: 1 }
      - id: middle
        from: 4
        label: "Good ties, some gaps"
        meaning: "Your relationships give you part of what you need, and leave something missing."
        motifs: [bridge, swans]
        insight:
          title: "One kind of company is missing"
          body: "You may have someone to laugh with but nobody for the serious things, or the other way about. It’s tempting to feel let down by the people you have. Few of us can be everything to anyone, though, and the gap may be a different person’s shape."
        action:
          title: "Try a friend in a new setting"
          body: "Work out what you’re short of, whether fun, depth or practical help. Then invite someone you already like a little way in that direction. Ask the joker a real question, or take the confidant somewhere silly, and see how it goes."
          goal: { title: "Try something new with a friend", category: social, perWeek: 1 }
      - id: high
        from: 5.7
        label: "Rich in people"
        meaning: "You are very happy with the closeness and care in your life."
        motifs: [swans, campfire]
        insight:
          title: "No need for the backstory"
          body: "With your people you can start a story in the middle. They know who everyone is, why it matters and what your ‘fine’ really means. Shorthand like that takes many ordinary hours to build, and it mostly fades through diaries drifting apart."
        action:
          title: "Make it a standing date"
          body: "Turn one get-together that you keep having to arrange into a fixture: the Sunday call, the Thursday walk. Agree that it’s on unless someone says otherwise. Closeness survives busy years much better when nobody has to organise it."
          goal: { title: "Keep a standing date with someone", category: love, perWeek: 1 }

  - key: safety
    name: "Feeling safe"
    description: "How safe you feel in the places where you spend your days and nights."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Needing to feel safer"
        meaning: "Concern for your safety is taking away some of your ease or freedom."
        motifs: [cabin, lighthouse]
        insight:
          title: "Part of you is always on watch"
          body: "Listening for sounds, planning routes and reading faces all use energy, even on days when nothing happens. The cause might be a place, a person or something from the past. Whichever it is, you aren’t to blame, and wanting to feel safe is a basic thing to ask."
        action:
          title: "Know your safe place and person"
          body: "Settle on somewhere you could go and someone you could ring, and keep in regular touch with them. If a particular person frightens you, you needn’t confront them: a confidential abuse or victim support line can help you plan. In immediate danger, call the emergency number."
          goal: { title: "Keep in touch with a safe person", category: social, perWeek: 2 }
      - id: middle
        from: 4
        label: "Safe, with precautions"
        meaning: "You feel safe much of the time, though some places or hours put you on guard."
        motifs: [lighthouse, path]
        insight:
          title: "A map with shaded patches"
          body: "You carry a private map of where and when you can relax. Certain streets or hours are shaded, and you steer round them almost without deciding to. Much of that is good sense. It still has a price, in outings cut short or never made."
        action:
          title: "Sort out the way home first"
          body: "If unease makes you hesitate over something you’d enjoy, arrange the uncomfortable part in advance. Share a lift, check the well-lit route or agree to message someone once you’re in. If the unease is at home, or centres on one person, a confidential support line can help."
          goal: { title: "Plan an outing so I can relax", category: social, perWeek: 1 }
      - id: high
        from: 5.9
        label: "Safe and at ease"
        meaning: "You go about your days and nights with little fear for your safety."
        motifs: [jetty, birds]
        insight:
          title: "Free to think about other things"
          body: "You can walk home thinking about dinner, and a noise in the night is probably just the pipes. Safety mostly shows up as attention left over for everything else. Someone living on your own street may have quite a different experience of it."
        action:
          title: "Lend someone your ease"
          body: "Offer a small piece of reassurance that costs you little. Wait with a friend until their bus comes, walk a colleague to the car or keep an eye on a neighbour’s door. Ask first, and let them say what would help."
          goal: { title: "Help someone else feel safe", category: social, perWeek: 1 }

  - key: community
    name: "Community"
    description: "How content you are with your place in a neighbourhood, group or wider circle."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Yet to find your circle"
        meaning: "You don’t feel much a part of any community at present."
        motifs: [bridge, lantern]
        insight:
          title: "Living somewhere, known nowhere"
          body: "You can run a whole day’s errands without anybody saying your name. It happens easily after a move, or with long hours, or when you differ from those around you. Even good friends don’t quite replace the feeling of being expected somewhere."
        action:
          title: "Same place, same time"
          body: "Find one spot where the same people gather, such as a class, a library table or a volunteer shift, and go at the same hour for four weeks. You needn’t be charming. Becoming a familiar face does most of the work."
          goal: { title: "Turn up at my regular place", category: social, perWeek: 1 }
      - id: middle
        from: 3.6
        label: "On nodding terms"
        meaning: "You have some sense of community, without feeling fully part of it."
        motifs: [birds, bridge]
        insight:
          title: "Known by sight"
          body: "There are faces you greet and groups you’re loosely in. You may know the dog’s name and not the owner’s. It’s pleasant, and it asks little of you, yet if you stayed away for a month you’re unsure who would notice."
        action:
          title: "Stay to stack the chairs"
          body: "At the next gathering you go to, arrive early or leave late and take on a small job. People talk more easily with their hands busy, and helping is the quickest way from visitor to regular. Learn one name while you’re there."
          goal: { title: "Lend a hand in a local group", category: social, perWeek: 1 }
      - id: high
        from: 5.4
        label: "Woven into a community"
        meaning: "You feel known and valued in a circle wider than your closest people."
        motifs: [campfire, tree]
        insight:
          title: "Nothing takes five minutes"
          body: "Popping in anywhere takes a while, because somebody always wants a word. In return you know who has a ladder, who needs a meal and who to ask about almost anything. From outside, a circle that warm can look rather hard to enter."
        action:
          title: "Look for the person at the edge"
          body: "Next time your group meets, spot whoever is studying their phone or the noticeboard. Say hello before you join your usual people, and introduce them to one other person. Somebody probably did the same for you once."
          goal: { title: "Welcome someone on the edge", category: social, perWeek: 1 }

  - key: future-security
    name: "Security ahead"
    description: "How settled you feel about having what you need in the years to come."
    direction: higher-better
    group: "Parts of your life"
    bands:
      - id: low
        from: 1
        label: "Unsure of the road ahead"
        meaning: "The future feels precarious to you, with little to fall back on."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Hard to plan on moving ground"
          body: "When work, housing or health could shift at any moment, talk of five-year plans can sound like a joke. You may swing between lying awake over the future and refusing to look at it. Both are understandable ways of handling a question with no answer yet."
        action:
          title: "Shorten the horizon"
          body: "In daylight, with a drink to hand, look at the next three months only. Note the likeliest problem, the first thing you’d do and who you would ask for help. Stop after fifteen minutes. When night-time worry calls, refer it to that page."
          goal: { title: "Fifteen minutes of near-term plans", category: mind, perWeek: 1 }
      - id: middle
        from: 3.5
        label: "Secure if nothing changes"
        meaning: "You feel partly prepared for the future, with some open questions."
        motifs: [boat, cairn]
        insight:
          title: "The drawer you don’t open"
          body: "Most days the future seems manageable. Then a friend is made redundant or a relative falls ill, and you wonder how you would fare. Part of the unease may be simple vagueness: you have some provision, but haven’t checked lately what it amounts to."
        action:
          title: "Swap one guess for a fact"
          body: "Look up a single thing that you’ve been assuming, like your sick pay, your pension balance or when the tenancy ends. You don’t have to act on it today. A known figure, even a disappointing one, is something you can plan around."
          goal: { title: "Check one fact about my future", category: career, perWeek: 1 }
      - id: high
        from: 5.3
        label: "Settled about the future"
        meaning: "You expect to have what you need, and to cope if things change."
        motifs: [tree, lighthouse]
        insight:
          title: "Room to think in years"
          body: "You can book something for next summer without a superstitious wince. Trusting the ground ahead lets you start slow things and say no to bad offers. People who have worked hard for security sometimes forget that it was meant to be used like this."
        action:
          title: "Begin something slow"
          body: "Start a thing that will take years to come good: an instrument, a language, an apple tree in a pot. Give it a modest slot each week. Being able to wait for a reward is one of the best things that security buys."
          goal: { title: "Tend a long, slow project", category: growth, perWeek: 2 }

items:
  - { scale: total, text: "If an old friend asked how life is, I could honestly say ‘good’." }
  - { scale: living-standard, text: "My living conditions are as comfortable as I need them to be." }
  - { scale: relationships, text: "I have as much closeness with other people as I want." }
  - { scale: health, text: "My health lets me do the things I care about." }
  - { scale: community, text: "There is a neighbourhood, club or wider circle where I feel I belong." }
  - { scale: achieving, text: "I am proud of what my efforts are adding up to." }
  - { scale: total, text: "The thought of five more years like this one makes my heart sink.", reverse: true }
  - { scale: safety, text: "I can go about my local area without feeling on guard." }
  - { scale: future-security, text: "I expect to have what I need in the years ahead." }
  - { scale: living-standard, text: "I have to go without too many ordinary things.", reverse: true }
  - { scale: health, text: "The state of my health gets me down.", reverse: true }
  - { scale: relationships, text: "I am happy with the way the people in my life treat me." }
  - { scale: total, text: "An ordinary week of mine is one I am glad to live." }
  - { scale: achieving, text: "My abilities are going to waste.", reverse: true }
  - { scale: community, text: "I feel like an outsider in the places where I spend my time.", reverse: true }
  - { scale: safety, text: "I feel safe when I settle down for the night." }
  - { scale: future-security, text: "One piece of bad luck could knock my whole future off course.", reverse: true }
  - { scale: living-standard, text: "I can afford enough small pleasures to keep me content." }
  - { scale: total, text: "I am putting up with my life more than living it.", reverse: true }
  - { scale: health, text: "I am happy with how my body feels on a normal day." }
  - { scale: relationships, text: "Something important is missing from my closest relationships.", reverse: true }
  - { scale: safety, text: "Fear for my safety limits what I do.", reverse: true }
  - { scale: achieving, text: "I am content with how far I have come for this stage of life." }
  - { scale: community, text: "People beyond my family and close friends are pleased to see me around." }
  - { scale: future-security, text: "I have enough to fall back on if my circumstances change." }
  - { scale: total, text: "The good in my life comfortably outweighs the bad." }
