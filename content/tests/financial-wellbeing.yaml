id: financial-wellbeing
version: 1
revision: 1
title: "Financial wellbeing"
area: career
access: premium
icon: wallet
minutes: 2
scoring: mean
lead: total
purpose: "How secure and how free your money leaves you feeling, today and looking ahead. No figures needed."
audience: "Any adult who pays at least some of their own living costs."
instructions: "Answer for how things stand at the moment. If you share money with someone, think of your household. You will not be asked what you earn, own or owe."
prompt: "How true is this for you at the moment?"
answers:
  scale: likert5
  labels: ["Not at all true", "Slightly true", "Partly true", "Mostly true", "Completely true"]

evidence:
  level: research-based
  model: "Four elements of financial wellbeing · CFPB, 2017"
  measures: "Your sense of control over everyday costs, your room to absorb a shock, your progress towards future needs and your freedom to enjoy life."
  origin: "We wrote these questions ourselves, following the definition of financial wellbeing used by the US Consumer Financial Protection Bureau."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "The Bureau’s own scale gives a single score. The four separate scores are our addition, and each rests on only three questions."
    - "Income, prices, health and luck shape this result. It does not measure how good you are with money."
    - "This is not financial advice. For decisions about debt, pensions or investments, use a free advice service or a regulated adviser."
  sources:
    - citation: "Consumer Financial Protection Bureau (2017). CFPB Financial Well-Being Scale: scale development technical report."
      url: "https://www.consumerfinance.gov/data-research/research-reports/financial-well-being-technical-report/"

scales:
  - key: total
    name: "Overall financial wellbeing"
    description: "How much security and freedom your money gives you, taking the present and the future together."
    direction: higher-better
    parts: [everyday-costs, cushion, future, freedom]
    bands:
      - id: low
        from: 1
        label: "Money weighs heavily"
        meaning: "Money is a source of real strain, with little security or choice at present."
        motifs: [lantern, cabin]
        insight:
          title: "The sums that never switch off"
          body: "In the shop, on the bus, awake in the night, part of your mind is always calculating. Being short of money is work, and it leaves less attention for everything else. It happens to careful people too, and there is often more help available than it seems from inside."
        action:
          title: "Get a free adviser on your side"
          body: "Look for a money or debt advice service run by a charity or your government, and avoid any that charge. They can check what support you are owed and may deal with lenders for you. Take one step a week: find the number, gather the letters, make the call."
          goal: { title: "Take one step with free money advice", category: growth, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Getting by on a thin margin"
        meaning: "You manage in some respects, but money limits you or leaves you exposed in others."
        motifs: [stepping-stones, reeds]
        insight:
          title: "Managing, and always managing it"
          body: "From outside, you probably look fine. What people miss is the steering it takes: timing a payment, suggesting the cheaper place, hoping that the odd noise from the fridge goes away. Staying level like this is an achievement, even when it feels like standing still."
        action:
          title: "Give money its own quarter-hour"
          body: "At the same time each week, make a drink and look at what came in, what went out and what is due next. Stop after fifteen minutes. When a money worry turns up on another day, you can tell it that it has an appointment."
          goal: { title: "Hold a 15-minute money check", category: growth, perWeek: 1 }
      - id: high
        from: 3.25
        label: "On a fairly firm footing"
        meaning: "Money mostly does what you need, with a soft spot or two."
        motifs: [bridge, cairn]
        insight:
          title: "Comfortable enough to put it off"
          body: "Most weeks, money gives you no reason to think about it very hard. So the jobs without deadlines wait: the old pension you have lost track of, the policy that renews itself. What unease you feel may come mainly from those unopened drawers."
        action:
          title: "Open one drawer at a time"
          body: "See which of your four money scores is lowest, and find a ten-minute job that belongs to it. You might check a renewal date, track down a login or cancel something you never use. Finish that one before thinking about the next."
          goal: { title: "Do one ten-minute money job", category: growth, perWeek: 1 }
      - id: very-high
        from: 4.25
        label: "At ease with money"
        meaning: "You feel secure now and about the future, with room to choose how you live."
        motifs: [tree, wildflowers]
        insight:
          title: "The best thing it buys is quiet"
          body: "A bill arrives and it is just a piece of admin. You can make decisions about work, home and time off on their merits. This sort of ease quickly comes to feel normal, which is why it is possible to have enough and keep chasing more."
        action:
          title: "Turn some security into life"
          body: "Choose an amount you will not miss and put it towards time or people: a chore taken off your hands, a fare to see a friend, a cause you admire. Afterwards, ask yourself whether it was worth repeating, and let the answer guide next week’s."
          goal: { title: "Spend a little on time or people", category: social, perWeek: 1 }

  - key: everyday-costs
    name: "Everyday costs"
    description: "How well your money covers ordinary bills and shopping from one month to the next."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Bills are a struggle"
        meaning: "Covering ordinary costs is hard, and often means juggling or borrowing."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Why the envelope stays shut"
          body: "When there is too little to go round, looking at the balance can feel like volunteering for bad news. Avoiding it is a very human way to get through the day. The dread stays, though, and an unknown figure is usually harder to live with than a known one."
        action:
          title: "Put the essentials at the front"
          body: "Open your bills with a friend beside you, if that helps. Sort them by what would happen if they went unpaid, with home, heating and food ahead of whoever shouts loudest. A free debt adviser can check the order, and many providers have hardship plans if you ask."
          goal: { title: "Open and sort this week’s bills", category: growth, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Most months add up"
        meaning: "You generally cover your costs, though some months are a squeeze."
        motifs: [windmill, reeds]
        insight:
          title: "The long last week"
          body: "Just after money comes in, things feel roomy. A few weeks later you are inventing meals from the back of the cupboard. Sometimes the trouble is timing as much as amount, since a healthy balance includes money that is already spoken for."
        action:
          title: "Find your weekly figure"
          body: "Take what comes in each month, subtract the fixed bills and divide the rest by four and a half. That is roughly what a week can cost. Compare your spending with it each Sunday, while there is still time to adjust gently."
          goal: { title: "Check spending against my weekly sum", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Bills comfortably covered"
        meaning: "Ordinary costs are met on time and cause you little worry."
        motifs: [windmill, cairn]
        insight:
          title: "No held breath at the till"
          body: "You pay for the shopping without first working out what else is due. With things running this smoothly, there is little to make you look closely, so a price rise or a forgotten subscription can ride along unnoticed for years."
        action:
          title: "Interview one regular payment"
          body: "Scroll to any payment that leaves your account automatically and ask whether you would sign up for it today, at today’s price. If so, enjoy it with a clear mind. If you hesitate, look for a better deal or cancel it. Take advice before stopping insurance or a pension."
          goal: { title: "Review one regular payment", category: growth, perWeek: 1 }

  - key: cushion
    name: "A cushion for shocks"
    description: "How well you could absorb a sudden cost or a gap in your income."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little to fall back on"
        meaning: "A sudden expense or loss of income would be hard to absorb."
        motifs: [lighthouse, reeds]
        insight:
          title: "Listening for things about to break"
          body: "A twinge in a tooth or a crack in a phone screen comes with a second worry attached. Without a reserve, mishaps also cost more, because you have to borrow or make do. That is unfair, and it is why even a very small buffer can bring relief."
        action:
          title: "Start a pot, however tiny"
          body: "If anything is left after essentials, move a coin’s worth into a separate pot each week. If nothing is, use the time to learn where you could turn in a pinch, such as a local hardship fund or credit union, before a costly lender looks like the only choice."
          goal: { title: "Do one thing for my safety net", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Cover for a small shock"
        meaning: "You could handle one modest surprise, but a big or long one would stretch you."
        motifs: [cairn, jetty]
        insight:
          title: "Saved, spent, saved again"
          body: "You build up a little, something breaks, and you are back where you began. It can feel as though saving never gets you anywhere. Yet each of those repairs might otherwise have become a debt. A reserve that keeps getting used is doing its job."
        action:
          title: "Take the surprise out of some bills"
          body: "Plenty of shocks come round every year: birthdays, renewals, winter heating, worn-out shoes. Add up last year’s, divide by fifty-two and set aside as much of that as you can each week. Your emergency money is then free for real emergencies."
          goal: { title: "Put a bit by for yearly costs", category: growth, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Ready for a rainy day"
        meaning: "You have enough in reserve to ride out a sizeable setback."
        motifs: [cabin, tree]
        insight:
          title: "A breakdown is only a nuisance"
          body: "When something expensive fails, your first thought is about waiting in for the repair. A reserve gives you time: to compare quotes, to recover properly, to turn down the wrong job. Some good savers still find it oddly painful to touch the money when the day comes."
        action:
          title: "Make the safety net easy to find"
          body: "In a real emergency, you might be too ill or busy to hunt for paperwork. Build a single page listing your accounts, insurers and useful contacts, with no passwords on it. Check or add one entry at a time, and tell someone you trust where it lives."
          goal: { title: "Keep my emergency page up to date", category: growth, perWeek: 1 }

  - key: future
    name: "On track for the future"
    description: "How far you feel you are moving towards what you will need and want in years to come."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Long-term plans on hold"
        meaning: "Your longer-term money aims feel out of reach for now."
        motifs: [lantern, path]
        insight:
          title: "Later has had to wait"
          body: "Talk of pensions or deposits may make you want to leave the room. When the sums are huge and the present is demanding, looking away makes sense. Bear in mind that few money lives run in a straight line, and this stretch need not set the course for good."
        action:
          title: "Bring the horizon closer"
          body: "Leave the thirty-year question aside and choose something you could reach in three months, like clearing one small balance or finding out what pension you already have. Move it along a little each week. Arriving somewhere makes the next aim easier to believe in."
          goal: { title: "Work on a three-month money aim", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Inching towards money goals"
        meaning: "You are making some headway, without being sure that it is enough."
        motifs: [path, stepping-stones]
        insight:
          title: "Doing something, hoping it is enough"
          body: "A bit goes towards the future when you can manage it. Then a friend mentions their savings and you feel behind for the rest of the evening. Without a destination of your own, other people’s numbers are the only yardstick, and theirs belong to different lives."
        action:
          title: "Give one hope a price and a date"
          body: "Take a single thing you want in the next few years and find out roughly what it costs. Work out the weekly amount, and move the date until that amount is bearable. Draw a bar somewhere visible and colour it in as you go."
          goal: { title: "Mark progress on my savings goal", category: growth, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Future finances on course"
        meaning: "You can see yourself reaching the things you are putting money towards."
        motifs: [path, balloon]
        insight:
          title: "You can say ‘when’"
          body: "You talk about future plans as things that will happen, because you can see how they get paid for. That makes going without something today feel like a choice. The only risk is faithfully funding a dream that you picked years ago and have since outgrown."
        action:
          title: "Sample what you are saving for"
          body: "Try a small piece of the future now. Spend a morning as you imagine spending retirement, or walk round the area you hope to move to. You will either come back keener or learn something useful while the plan is still easy to change."
          goal: { title: "Try a taste of a future plan", category: growth, perWeek: 1 }

  - key: freedom
    name: "Freedom to enjoy life"
    description: "How much room your money leaves for pleasures and choices beyond the essentials."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little room for extras"
        meaning: "Cost rules out many of the things that you would like to do."
        motifs: [campfire, wildflowers]
        insight:
          title: "Saying you are busy instead"
          body: "It can be easier to invent a clash than to say you cannot afford to come. Over time, a tight budget may cost you company as well as treats. Wanting some pleasure in your week is a normal need, and it does not have to wait until everything is paid off."
        action:
          title: "Be the one who invites"
          body: "Whoever suggests the plan sets the price. Ask someone along to a walk, a free exhibition, a library event or tea at your kitchen table. You get the company without the arithmetic, and they may be quietly relieved as well."
          goal: { title: "Suggest a plan that costs nothing", category: social, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Treats take some planning"
        meaning: "You can afford some of what you enjoy, provided you choose between things."
        motifs: [wildflowers, stepping-stones]
        insight:
          title: "This or that, seldom both"
          body: "You can have the meal out or the new coat, and you know it as you read the menu. The choosing is manageable. What spoils things is the small aftertaste of guilt, which can leave you paying for a treat and only half enjoying it."
        action:
          title: "Set aside some guilt-free money"
          body: "Decide on a modest weekly sum that exists only to be enjoyed, and keep it apart from the rest. Spend it or roll it over as you please. The question of whether you should has been settled in advance, so you can leave it at home."
          goal: { title: "Enjoy one planned treat", category: mind, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Money leaves room to choose"
        meaning: "You can usually do what you enjoy without cost getting in the way."
        motifs: [birds, boat]
        insight:
          title: "You check the diary first"
          body: "When an invitation comes, your question is whether you are free and whether you fancy it. Price comes later, if at all. It is easy to forget that someone else at the same table may be adding up every dish as it is ordered."
        action:
          title: "Keep a pleasure special"
          body: "Anything you can have whenever you like tends to fade into routine. Take one treat that has gone that way and save it for a particular day of the week. Look forward to it, sit down for it and see whether it tastes better."
          goal: { title: "Savour one weekly luxury", category: mind, perWeek: 1 }

items:
  - { scale: everyday-costs, text: "I can pay my regular bills on time without juggling." }
  - { scale: cushion, text: "If my phone or fridge broke tomorrow, I could replace it without borrowing." }
  - { scale: freedom, text: "I can say yes to a meal out without doing sums first." }
  - { scale: future, text: "Year by year, I am getting closer to where I want to be with money." }
  - { scale: everyday-costs, text: "I run short of money for basics such as food.", reverse: true }
  - { scale: freedom, text: "Cost keeps me from the hobbies or outings I would most like.", reverse: true }
  - { scale: cushion, text: "A fortnight’s delay in my income would put me in difficulty.", reverse: true }
  - { scale: future, text: "Today’s costs leave nothing for my longer-term plans.", reverse: true }
  - { scale: everyday-costs, text: "I feel calm when I check how much I have for the week." }
  - { scale: cushion, text: "I have enough put by to live on for a few months." }
  - { scale: future, text: "If I carry on as I am, I expect to have enough ten years from now." }
  - { scale: freedom, text: "When I shop, I can afford to look beyond the cheapest option." }
